import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTime } from '@/lib/dateFormat';
import { Icon, joinClassNames, Text } from '@/ui';
import type { Message } from '../../messages';

interface MessageBubbleProps {
  message: Message;
  /** The message's attachments. */
  children: ReactNode;
}

export function MessageBubble({ message, children }: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const { isOwn, text, at, unsentReply } = message;
  return (
    <View
      className={joinClassNames(
        'max-w-[85%] gap-1 rounded-card px-3.5 pb-2 pt-2.5',
        isOwn ? 'self-end rounded-br-md bg-primary' : 'self-start rounded-bl-md bg-surface',
      )}
    >
      {!isOwn && (
        <Text variant="caption" weight="semibold" tone="primary">
          {t('help.conversation.specialist')}
        </Text>
      )}
      {children}
      {text !== '' && (
        <Text
          selectable
          tone={isOwn ? 'onPrimary' : 'onSurface'}
          accessibilityLabel={isOwn ? t('help.conversation.ownMessage', { text }) : undefined}
        >
          {text}
        </Text>
      )}
      <View className="flex-row items-center gap-1 self-end">
        <Text variant="caption" tone={isOwn ? 'onPrimary' : 'onSurfaceSubtle'}>
          {formatTime(at)}
        </Text>
        {unsentReply && (
          <Icon
            name={unsentReply.refusal ? 'alert-circle' : 'time-outline'}
            size={14}
            tone="onPrimary"
          />
        )}
      </View>
    </View>
  );
}

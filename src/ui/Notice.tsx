import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { INTENT_STYLES, type Intent } from './intents';
import { joinClassNames } from './joinClassNames';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface NoticeProps {
  intent?: Intent;
  title?: string;
  message: ReactNode;
  /** Overrides the intent's icon; `null` shows none. */
  icon?: IconName | null;
  /** A short label shows beside the message, a long one below it. */
  action?: Action;
  className?: string;
}

export function Notice({
  intent = 'info',
  title,
  message,
  icon,
  action,
  className,
}: NoticeProps): ReactNode {
  const { containerClassName, tone, icon: defaultIcon } = INTENT_STYLES[intent];
  return (
    <View
      aria-live="polite"
      className={joinClassNames(
        'flex-row gap-2 rounded-control px-3 py-2.5',
        containerClassName,
        className,
      )}
    >
      {icon !== null && (
        <View className="pt-px">
          <Icon name={icon ?? defaultIcon} size={18} tone={tone} />
        </View>
      )}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">
        <View className="grow basis-3/5">
          {title !== undefined && (
            <Text variant="label" weight="semibold" tone={tone}>
              {title}
            </Text>
          )}
          <Text variant="label" tone={tone}>
            {message}
          </Text>
        </View>
        {action && <TextButton {...action} tone={tone} className="-my-3 max-w-full" />}
      </View>
    </View>
  );
}

import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatDayHeading } from '@/lib/dateFormat';
import { useToday } from '@/lib/useToday';
import { Text } from '@/ui';
import type { Message } from '../../messages';
import { AttachmentButton } from './AttachmentButton';
import { MessageBubble } from './MessageBubble';
import { UnsentReplyStatus } from './UnsentReplyStatus';

interface MessageListProps {
  requestId: string;
  messages: Message[];
  /** Whether an unsent reply can return to the composer. */
  hasComposer?: boolean;
  areFilesExpired?: boolean;
}

export function MessageList({
  requestId,
  messages,
  hasComposer = false,
  areFilesExpired = false,
}: MessageListProps): ReactNode {
  const today = useToday();
  const dayHeadings = messages.map((message) => formatDayHeading(message.at, today));
  return (
    <View className="gap-2">
      {messages.map((message, index) => (
        <Fragment key={message.id}>
          {dayHeadings[index] !== dayHeadings[index - 1] && (
            <Text
              variant="caption"
              tone="onSurfaceSubtle"
              accessibilityRole="header"
              className="py-1 text-center"
            >
              {dayHeadings[index]}
            </Text>
          )}
          <MessageBubble message={message}>
            {message.attachments.map((file) => (
              <AttachmentButton
                key={file.id}
                requestId={requestId}
                file={file}
                isOwn={message.isOwn}
                isExpired={areFilesExpired}
              />
            ))}
          </MessageBubble>
          {message.unsentReply && (
            <UnsentReplyStatus reply={message.unsentReply} hasComposer={hasComposer} />
          )}
        </Fragment>
      ))}
    </View>
  );
}

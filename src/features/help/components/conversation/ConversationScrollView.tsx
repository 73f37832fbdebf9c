import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { spacing } from '@/theme';

const CONTENT_STYLE = {
  gap: spacing.cardGap,
  paddingHorizontal: spacing.pageMargin,
  paddingBottom: spacing.cardGap,
};

interface ConversationScrollViewProps {
  replyCount: number;
  children: ReactNode;
}

/** Shows the newest reply, from its arrival until the user scrolls. */
export function ConversationScrollView({
  replyCount,
  children,
}: ConversationScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardChatScrollView>>(null);
  const isPinnedToEndRef = useRef(false);

  function scrollToEndIfPinned(): void {
    if (isPinnedToEndRef.current) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  useEffect(() => {
    isPinnedToEndRef.current = replyCount > 0;
    scrollToEndIfPinned();
  }, [replyCount]);

  return (
    <KeyboardChatScrollView
      ref={scrollViewRef}
      contentContainerStyle={CONTENT_STYLE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToEndIfPinned}
      onLayout={scrollToEndIfPinned}
      onScrollBeginDrag={() => {
        isPinnedToEndRef.current = false;
      }}
    >
      {children}
    </KeyboardChatScrollView>
  );
}

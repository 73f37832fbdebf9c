import type { ReactNode, Ref } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { spacing } from '@/theme';
import { RefreshControl } from './RefreshControl';
import { useBottomInset } from './useBottomInset';

/** The space between the caret and the keyboard: a field's error line and an `ActionBar`. */
const KEYBOARD_CLEARANCE = 150;

function useContentStyle(): ViewStyle {
  return {
    flexGrow: 1,
    gap: spacing.cardGap,
    paddingHorizontal: spacing.pageMargin,
    paddingBottom: useBottomInset(),
  };
}

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?: () => void;
  refreshing?: boolean;
  ref?: Ref<ScrollView>;
}

/** A scrolling column of cards with the page's margins and gaps. */
export function ScrollBody({
  children,
  onRefresh,
  refreshing = false,
  ref,
}: ScrollBodyProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
      contentContainerStyle={useContentStyle()}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />}
    >
      {children}
    </ScrollView>
  );
}

interface FormBodyProps {
  children: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** A `ScrollBody` that keeps the focused field above the keyboard. */
export function FormBody({ children, ref }: FormBodyProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_CLEARANCE}
      contentContainerStyle={useContentStyle()}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { spacing } from '@/theme';
import { joinClassNames } from './joinClassNames';
import { useBottomBarOffset } from './useBottomInset';

interface ActionBarProps {
  children: ReactNode;
  className?: string;
}

/** The last child of a `Screen`: its main actions, fixed at the bottom or above the keyboard. */
export function ActionBar({ children, className }: ActionBarProps): ReactNode {
  const paddingBottom = useBottomBarOffset();
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.cardGap }}>
      <View
        className={joinClassNames('gap-2 border-t border-outline bg-surface px-4 pt-3', className)}
        style={{ paddingBottom }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

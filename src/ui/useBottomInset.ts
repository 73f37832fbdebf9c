import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme';

export const TAB_BAR_HEIGHT = 56;

/** Returns the distance from the screen's bottom edge to the tab bar or the action bar's buttons. */
export function useBottomBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.cardGap);
}

/** Returns the bottom padding that keeps content clear of the home indicator and, in a tab, the tab bar. */
export function useBottomInset(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return useBottomBarOffset() + (isInsideTabs ? TAB_BAR_HEIGHT : 0) + spacing.cardGap;
}

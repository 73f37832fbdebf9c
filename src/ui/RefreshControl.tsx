import type { ReactNode } from 'react';
import { RefreshControl as NativeRefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/theme';

/** Pull to refresh in the theme's colors, for a list's `refreshControl` prop. */
export function RefreshControl(props: RefreshControlProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeRefreshControl
      tintColor={colors.onSurfaceSubtle}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}

import type { Theme as NavigationTheme } from 'expo-router';
import { useMemo } from 'react';
import { fontFamilies } from './tokens';
import { useTheme } from './useTheme';

/** Returns the value for expo-router's `ThemeProvider`. */
export function useNavigationTheme(): NavigationTheme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outline,
        notification: colors.error,
      },
      fonts: {
        regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
        medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
        bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
        heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
      },
    }),
    [colors, isDark],
  );
}

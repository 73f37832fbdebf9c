import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  fontFamilies,
  textVariants,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/theme';

/** Onest's tabular digits have wide side bearings, which would read as thousands separators. */
const TABULAR_TRACKING_EM = -0.025;

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  tone?: ColorName;
  /** Gives all digits one width, for amounts that change or align. */
  tabular?: boolean;
};

/** Text in the app's font. A nested `Text` inherits nothing: repeat `variant` and `tone` on it. */
export function Text({
  variant = 'body',
  weight,
  tone = 'onSurface',
  tabular = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const { weight: defaultWeight, ...metrics } = textVariants[variant];
  return (
    <NativeText
      {...textProps}
      style={[
        { ...metrics, fontFamily: fontFamilies[weight ?? defaultWeight], color: colors[tone] },
        tabular && {
          fontVariant: ['tabular-nums'],
          letterSpacing: metrics.fontSize * TABULAR_TRACKING_EM,
        },
        style,
      ]}
    />
  );
}

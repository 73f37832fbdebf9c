// tailwind.config.js loads this file in Node, so it must not import React Native.

const fixedColors = {
  brandNavy: '#14274E',
  brandGold: '#F5B83D',
  onBrand: '#FFFFFF',
  onBrandVariant: '#C5D0E6',
  chartOwnFunds: '#F5B83D',
  /** Dims the screen behind a sheet and backs labels that lie on a photo. */
  scrim: '#00000099',
  photoBackdrop: '#000000',
};

export const lightColors = {
  ...fixedColors,
  background: '#F1F2F6',
  surface: '#FFFFFF',
  surfaceVariant: '#F4F5F8',
  outline: '#E2E4EA',
  segmentTrack: '#E2E4EA',
  segmentThumb: '#FFFFFF',
  onSurface: '#171717',
  onSurfaceVariant: '#525252',
  onSurfaceSubtle: '#666A73',
  inverseSurface: '#171717',
  onInverseSurface: '#FAFAFA',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DBEAFE',
  onPrimaryContainer: '#1D4ED8',
  success: '#166534',
  successContainer: '#DCFCE7',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  error: '#B91C1C',
  errorContainer: '#FEE2E2',
  chartSavings: '#16A34A',
  chartLoan: '#2563EB',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0A0A0A',
  surface: '#171717',
  surfaceVariant: '#262626',
  outline: '#303030',
  segmentTrack: '#171717',
  segmentThumb: '#303030',
  onSurface: '#FAFAFA',
  onSurfaceVariant: '#B8BBC2',
  onSurfaceSubtle: '#9A9EA8',
  inverseSurface: '#FAFAFA',
  onInverseSurface: '#171717',
  primary: '#60A5FA',
  onPrimary: '#0A1730',
  primaryContainer: '#172554',
  onPrimaryContainer: '#93C5FD',
  success: '#4ADE80',
  successContainer: '#052E16',
  warning: '#FBBF24',
  warningContainer: '#451A03',
  error: '#F87171',
  errorContainer: '#450A0A',
  chartSavings: '#22C55E',
  chartLoan: '#60A5FA',
};

export const fontFamilies = {
  regular: 'Onest_400Regular',
  medium: 'Onest_500Medium',
  semibold: 'Onest_600SemiBold',
  bold: 'Onest_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const textVariants = {
  display: { fontSize: 34, lineHeight: 38, letterSpacing: -0.6, weight: 'bold' },
  headline: { fontSize: 28, lineHeight: 33, letterSpacing: -0.5, weight: 'bold' },
  title: { fontSize: 22, lineHeight: 27, letterSpacing: -0.3, weight: 'semibold' },
  subtitle: { fontSize: 18, lineHeight: 23, letterSpacing: -0.2, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 24, letterSpacing: 0, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'regular' },
} as const;

export type TextVariant = keyof typeof textVariants;

/** Limits the system's text scaling inside bars of a fixed width; other text scales freely. */
export const maxBarFontScale = 1.3;

export const radii = { small: 10, control: 14, card: 20, sheet: 28 } as const;

export const spacing = { pageMargin: 16, cardGap: 12, touchTarget: 44 } as const;

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(20, 39, 78, 0.06)' },
  floating: { boxShadow: '0 6px 24px rgba(0, 0, 0, 0.16)' },
} as const;

/** Reanimated skips these animations when the system asks for reduced motion. */
export const motion = {
  spring: { duration: 250, dampingRatio: 1 },
  fade: { duration: 180 },
  pulse: { duration: 800 },
} as const;

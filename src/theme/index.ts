export * from './tokens';
export { useAppFonts } from './useAppFonts';
export { useNavigationTheme } from './useNavigationTheme';
export { useTheme, type Theme } from './useTheme';

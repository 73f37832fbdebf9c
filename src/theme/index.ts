export * from './tokens';
export { useAppFonts } from './useAppFonts';
export { useNavigationTheme } from './useNavigationTheme';
export { useTheme } from './useTheme';

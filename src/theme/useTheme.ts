import { useColorScheme } from 'react-native';
import { darkColors, lightColors, shadows, type Colors } from './tokens';

interface Theme {
  isDark: boolean;
  colors: Colors;
  shadows: typeof shadows;
}

const lightTheme: Theme = { isDark: false, colors: lightColors, shadows };
const darkTheme: Theme = { isDark: true, colors: darkColors, shadows };

/** Returns the tokens of the system's color scheme, for props that take no `className`. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

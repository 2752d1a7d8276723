import { createContext, type PropsWithChildren, use } from 'react';
import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  useColorScheme,
  type ViewStyle,
} from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const lightTheme: Theme = { scheme: 'light', colors: lightColors };
const darkTheme: Theme = { scheme: 'dark', colors: darkColors };

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that selects the style sheet of the current color scheme. */
export function createStylesHook<T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => T,
) {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}

import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';

import { useTheme } from '@/shared/theme/ThemeProvider';

import { RootNavigator } from './RootNavigator';

export function Navigation() {
  const { colors, scheme } = useTheme();
  const navigationTheme: Theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
  };

  // The root view is visible between screens during transitions.
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <NavigationContainer theme={navigationTheme} onReady={SplashScreen.hide}>
      <RootNavigator />
    </NavigationContainer>
  );
}

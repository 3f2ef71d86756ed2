import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  type Theme as NavigationTheme,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useServices } from '../../ServicesContext';
import { THEMES, type Theme } from '../../ui/theme';
import { ThemeContext } from '../../ui/ThemeContext';
import { FirstLaunchScreen } from '../onboarding/FirstLaunchScreen';
import { ToastHost } from './ToastHost';

function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export const RootLayout = observer(function RootLayout(): ReactElement {
  const { settings } = useServices();
  const theme = THEMES[settings.values.theme];
  return (
    <GestureHandlerRootView>
      <ThemeContext value={theme}>
        <ThemeProvider value={createNavigationTheme(theme)}>
          {/* The status bar cannot be red, so the Night theme hides it. */}
          <StatusBar style={theme.isDark ? 'light' : 'dark'} hidden={theme.name === 'night'} />
          {settings.values.consentShownAt === null ? (
            <FirstLaunchScreen />
          ) : (
            <Stack screenOptions={{ headerShown: false }} />
          )}
          <ToastHost />
        </ThemeProvider>
      </ThemeContext>
    </GestureHandlerRootView>
  );
});

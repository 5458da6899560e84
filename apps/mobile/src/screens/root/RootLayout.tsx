import { Stack, ThemeProvider, type Theme as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/ToastHost';
import { useSetting } from '@/hooks/useSetting';
import { useTheme, type Theme } from '@/theme';

import { AccountPrompts } from '../account/AccountPrompts';

const REGULAR_FONT = { fontFamily: 'System', fontWeight: '400' } as const;
const BOLD_FONT = { fontFamily: 'System', fontWeight: '600' } as const;

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    fonts: { regular: REGULAR_FONT, medium: BOLD_FONT, bold: BOLD_FONT, heavy: BOLD_FONT },
    dark: isDark,
    colors: { ...colors, card: colors.surface, notification: colors.error },
  };
}

export function RootLayout(): ReactElement {
  const theme = useTheme();
  const [hasCompletedOnboarding] = useSetting('hasCompletedOnboarding');

  return (
    <GestureHandlerRootView>
      <ThemeProvider value={createNavigationTheme(theme)}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        <Stack
          screenOptions={{
            freezeOnBlur: true,
            headerBackButtonDisplayMode: 'minimal',
            headerTintColor: theme.colors.text,
          }}
        >
          <Stack.Protected guard={hasCompletedOnboarding}>
            <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
          </Stack.Protected>
          <Stack.Protected guard={!hasCompletedOnboarding}>
            <Stack.Screen name="onboarding" options={{ headerShown: false }} />
          </Stack.Protected>
        </Stack>
        <AccountPrompts />
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

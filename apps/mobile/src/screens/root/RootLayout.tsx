import { Stack, ThemeProvider, type Theme as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/ToastView';
import { useSetting } from '@/hooks/useSetting';
import { useTheme, type Theme } from '@/theme';

import { AccountPrompts } from '../account/AccountPrompts';
import { ReceivedFilesListener } from '../import/ReceivedFilesListener';
import { UnitsProvider } from './ServiceProviders';

const REGULAR_FONT = { fontFamily: 'System', fontWeight: '400' } as const;
const BOLD_FONT = { fontFamily: 'System', fontWeight: '600' } as const;

/** Every route but onboarding. A deep link to an unlisted route would bypass onboarding. */
const PROTECTED_ROUTES = [
  'boats/[boatId]/index',
  'boats/[boatId]/instruments',
  'boats/[boatId]/polars/[polarId]',
  'boats/[boatId]/polars/import',
  'boats/[boatId]/polars/index',
  'boats/[boatId]/polars/learn',
  'boats/[boatId]/polars/new',
  'boats/new',
  'compare/index',
  'compare/replay',
  'import',
  'live',
  'recently-deleted',
  'sessions/[sessionId]/coach',
  'sessions/[sessionId]/fleet/index',
  'sessions/[sessionId]/fleet/replay',
  'sessions/[sessionId]/index',
  'sessions/[sessionId]/manoeuvres/[t]',
  'sessions/[sessionId]/notes',
  'sessions/[sessionId]/periods/new',
  'sessions/[sessionId]/races/[raceId]',
  'sessions/[sessionId]/races/index',
  'sessions/[sessionId]/races/new',
  'sessions/[sessionId]/replay',
  'settings',
  'sign-in',
  'timer',
  'wind',
  '+not-found',
];

/** A mounted phone may lie on its side. */
const ROTATING_ROUTES = ['live', 'timer'];

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    fonts: { regular: REGULAR_FONT, medium: BOLD_FONT, bold: BOLD_FONT, heavy: BOLD_FONT },
    dark: isDark,
    colors: { ...colors, card: colors.surface, notification: colors.error },
  };
}

/** `first` is the first session of a comparison. */
function findSessionId(
  routeParams: { sessionId?: string; first?: string } = {},
): string | undefined {
  return routeParams.sessionId ?? routeParams.first;
}

export function RootLayout(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [hasCompletedOnboarding] = useSetting('hasCompletedOnboarding');

  return (
    <GestureHandlerRootView>
      <ThemeProvider value={createNavigationTheme(theme)}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        <Stack
          screenLayout={({ route, children }) => (
            <UnitsProvider sessionId={findSessionId(route.params)}>{children}</UnitsProvider>
          )}
          screenOptions={{
            // The default is the route's file name, which iOS shows in the Back button's menu.
            title: t('common.appName'),
            freezeOnBlur: true,
            // From iOS 26, a swipe anywhere goes back by default, including on a chart or a map.
            fullScreenGestureEnabled: false,
            headerBackButtonDisplayMode: 'minimal',
            orientation: 'portrait_up',
            headerTintColor: theme.colors.text,
          }}
        >
          <Stack.Protected guard={hasCompletedOnboarding}>
            <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
            {PROTECTED_ROUTES.map((name) => (
              <Stack.Screen
                key={name}
                name={name}
                options={ROTATING_ROUTES.includes(name) ? { orientation: 'default' } : undefined}
              />
            ))}
          </Stack.Protected>
          <Stack.Protected guard={!hasCompletedOnboarding}>
            <Stack.Screen name="onboarding" options={{ headerShown: false }} />
          </Stack.Protected>
        </Stack>
        <AccountPrompts />
        <ReceivedFilesListener />
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

import { useRef, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { LastPressContext, type LastPress } from '@/hooks/usePressGuard';
import { useQuery } from '@/hooks/useQuery';
import { ServicesContext } from '@/hooks/useServices';
import { UnitsContext, useSessionUnits } from '@/hooks/useUnits';
import type { Services } from '@/services/launchServices';
import { ThemeContext, THEMES } from '@/theme';

interface UnitsProviderProps {
  /** The session whose venue gives the declination. */
  sessionId?: string;
  children: ReactNode;
}

export function UnitsProvider({ sessionId, children }: UnitsProviderProps): ReactElement {
  const session = useQuery(
    ({ sessions }) => (sessionId === undefined ? null : sessions.findSession(sessionId)),
    [sessionId],
  );
  return <UnitsContext value={useSessionUnits(session ?? null)}>{children}</UnitsContext>;
}

interface ServiceProvidersProps {
  services: Services;
  children: ReactNode;
}

export function ServiceProviders({ services, children }: ServiceProvidersProps): ReactElement {
  const themeSetting = useStore(services.settingsStore, (settings) => settings.theme);
  const systemThemeName = useColorScheme() === 'dark' ? 'night' : 'day';
  const theme = THEMES[themeSetting === 'system' ? systemThemeName : themeSetting];
  const lastPressRef = useRef<LastPress | null>(null);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <ThemeContext value={theme}>
          <LastPressContext value={lastPressRef}>
            <UnitsProvider>{children}</UnitsProvider>
          </LastPressContext>
        </ThemeContext>
      </I18nextProvider>
    </ServicesContext>
  );
}

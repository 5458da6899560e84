import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import type { Launcher, Services } from '@/services/launchServices';

import { LaunchFailure } from './LaunchFailure';
import { ServiceProviders } from './ServiceProviders';

interface AppProvidersProps {
  launcher: Launcher;
  children: ReactNode;
}

/** Renders nothing, behind the splash screen, until the services have launched. */
export function AppProviders({ launcher, children }: AppProvidersProps): ReactElement | null {
  const [outcome, setOutcome] = useState<{ services: Services } | { error: unknown } | null>(null);

  useEffect(() => {
    if (outcome) return;
    launcher().then(
      (services) => setOutcome({ services }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [launcher, outcome]);

  if (!outcome) return null;
  if ('error' in outcome) {
    return <LaunchFailure error={outcome.error} onRetry={() => setOutcome(null)} />;
  }
  return <ServiceProviders services={outcome.services}>{children}</ServiceProviders>;
}

import type { Ports } from '@/ports';

import { launchServices, type Services } from './launchServices';

/** Returns the running services, and launches them again only after a failure. */
export type Launcher = () => Promise<Services>;

/** Launches immediately, because the system can start the process without mounting a screen. */
export function createLauncher(ports: Ports): Launcher {
  let launch: Promise<Services> | null = startLaunch();

  function startLaunch(): Promise<Services> {
    const attempt = launchServices(ports);
    attempt.catch((error: unknown) => {
      launch = null;
      ports.crashReporter.reportError(error, 'launchServices');
    });
    return attempt;
  }

  return () => (launch ??= startLaunch());
}

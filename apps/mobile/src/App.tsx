import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from './screens/root/AppProviders';
import type { Launcher } from './services/launchServices';

const routeContext = require.context('../app', true, /\.tsx?$/);

export function App({ launcher }: { launcher: Launcher }): ReactElement {
  return (
    <AppProviders launcher={launcher}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}

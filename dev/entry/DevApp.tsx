import { use, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { ServiceProviders } from '@/screens/root/ServiceProviders';

import { DevPanel } from '../panel/DevPanel';
import type { DevEnvironment } from './launchDevEnvironment';

export function DevApp(props: { environment: Promise<DevEnvironment> }): ReactElement {
  const environment = use(props.environment);
  return (
    <SafeAreaProvider>
      <App launcher={async () => environment.services} />
      <ServiceProviders services={environment.services}>
        <DevPanel environment={environment} />
      </ServiceProviders>
    </SafeAreaProvider>
  );
}

import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ServiceProviders } from '@/screens/root/ServiceProviders';

import type { TestPhone } from './launchTestPhone';

/** Renders one component with the app's services, theme and catalogue, and without a router. */
export function renderWithServices({ services }: TestPhone, element: ReactElement) {
  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <ServiceProviders services={services}>{children}</ServiceProviders>
      </SafeAreaInsetsContext>
    );
  }
  render(element, { wrapper: Wrapper });
}

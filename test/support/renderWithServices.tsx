import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { ServiceProviders } from '@/screens/root/ServiceProviders';

import type { TestPhone } from './launchTestPhone';

/** Renders one component with the app's services, theme and catalogue, and without a router. */
export function renderWithServices({ services }: TestPhone, element: ReactElement) {
  function Wrapper({ children }: { children: ReactNode }) {
    return <ServiceProviders services={services}>{children}</ServiceProviders>;
  }
  render(element, { wrapper: Wrapper });
}

import { createContext, useContext } from 'react';

import type { ReadOnlyRepositories } from '@/database/repositories';
import type { Services } from '@/services/launchServices';

interface UiServices extends Omit<Services, 'repositories'> {
  repositories: ReadOnlyRepositories;
}

export const ServicesContext = createContext<UiServices | null>(null);

export function useServices(): UiServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

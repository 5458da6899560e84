import type { ServiceContext } from '../context';
import type { SessionServices } from '../sessions';
import { createPolarLearning, type PolarLearning } from './polarLearning';
import { createPolarLibrary, type PolarLibrary } from './polarLibrary';
import { createPolarTransfer, type PolarTransfer } from './polarTransfer';

export interface PolarServices {
  library: PolarLibrary;
  transfer: PolarTransfer;
  learning: PolarLearning;
}

interface PolarDependencies extends Pick<ServiceContext, 'ports' | 'repositories'> {
  sessions: Pick<SessionServices, 'analyzer'>;
}

export function createPolarServices(dependencies: PolarDependencies): PolarServices {
  return {
    library: createPolarLibrary(dependencies),
    transfer: createPolarTransfer(dependencies.ports),
    learning: createPolarLearning(dependencies, dependencies.sessions.analyzer),
  };
}

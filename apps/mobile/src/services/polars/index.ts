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

export function launchPolarServices(
  dependencies: ServiceContext & { sessions: SessionServices },
): PolarServices {
  return {
    library: createPolarLibrary(dependencies),
    transfer: createPolarTransfer(dependencies.ports),
    learning: createPolarLearning(dependencies, dependencies.sessions.analyzer),
  };
}

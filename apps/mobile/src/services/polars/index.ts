import type { ServiceContext } from '../context';
import { createPolarLearning, type PolarLearning } from './polarLearning';
import { createPolarLibrary, type PolarLibrary } from './polarLibrary';
import { createPolarTransfer, type PolarTransfer } from './polarTransfer';

export interface PolarServices {
  library: PolarLibrary;
  transfer: PolarTransfer;
  learning: PolarLearning;
}

export function createPolarServices(context: ServiceContext): PolarServices {
  return {
    library: createPolarLibrary(context),
    transfer: createPolarTransfer(context.ports),
    learning: createPolarLearning(context),
  };
}

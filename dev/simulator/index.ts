export { simulateSail } from './simulateSail';
export { SIMULATOR_POLAR } from './simulatorPolar';
export type { SailFaults, SailOptions, SimulatedSail } from './types';

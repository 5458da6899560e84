export { runSimulation } from './runSimulation';
export { SIMULATOR_POLAR } from './simulatorPolar';
export type { SimulationFaults, SimulationOptions, Simulation } from './types';

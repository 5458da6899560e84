export { SIMULATOR_POLAR } from './polar';
export { runSimulation } from './runSimulation';
export type { Simulation, SimulationFaults, SimulationOptions } from './types';

export { gradeSpeedKept, MAX_RECOVERY_S } from './measureManoeuvre';
export * from './rankManoeuvres';
export { getExitSide } from './sideChanges';
export * from './summarizeManoeuvres';
export * from './turnTrace';
export * from './types';

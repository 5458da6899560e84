export * from './exitSide';
export * from './grade';
export { MAX_RECOVERY_S } from './measureManoeuvre';
export * from './rankManoeuvres';
export * from './summarizeManoeuvres';
export * from './turnTrace';
export * from './types';

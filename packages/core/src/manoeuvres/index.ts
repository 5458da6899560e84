export * from './grade';
export { MAX_RECOVERY_S } from './measureManoeuvre';
export * from './speedTrace';
export * from './summarizeManoeuvres';
export * from './types';

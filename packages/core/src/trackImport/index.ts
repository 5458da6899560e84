export type { SessionDetails } from './sessionDetails';
export * from './types';

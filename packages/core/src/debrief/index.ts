export * from './causes';
export * from './createDebrief';
export type { Finding } from './findings/types';
export { mayBeLulls, selectCauseEvents, selectLargestLosses } from './summarizeLosses';
export * from './types';

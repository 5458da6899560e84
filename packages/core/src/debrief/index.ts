export * from './causes';
export * from './createDebrief';
export type { Finding } from './findings/types';
export { selectCauseEvents, selectCostliest } from './summarizeLosses';
export * from './types';

export * from './checkTexts';
export * from './describeAdvice';
export * from './describeLoss';
export * from './strengthsAndObservations';
export * from './drills';
export * from './phrases';
export { debriefSchema, MAX_DEBRIEF_LIST_LENGTH } from './schema';

export * from './checkTexts';
export * from './describeAdvice';
export * from './describeLoss';
export * from './strengthsAndObservations';
export * from './drills';
export * from './phrases';
export * from './schema';

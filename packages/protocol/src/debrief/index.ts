export * from './checkTexts';
export * from './describeFinding';
export * from './describeLoss';
export * from './describePractice';
export * from './describeRemarks';
export * from './drills';
export * from './phrases';
export * from './schema';

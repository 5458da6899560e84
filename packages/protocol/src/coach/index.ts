export * from './answerReport';
export * from './checkTexts';
export * from './context';
export * from './describeFinding';
export * from './messages';
export * from './quantities';

export * from './answerReport';
export * from './context';
export * from './messages';
export * from './quantities';

export * from './decodeMessage';
export * from './messages';

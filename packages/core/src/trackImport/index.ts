export { assertTrackFileByteCount, ImportQuestionError } from './errors';
export * from './parseTrackFile';
export * from './types';

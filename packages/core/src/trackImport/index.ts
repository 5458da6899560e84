export { assertTrackFileByteCount, ImportQuestionError, MAX_TRACK_FILE_BYTE_COUNT } from './errors';
export * from './parseTrackFile';
export * from './types';

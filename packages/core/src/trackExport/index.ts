export type { ExportedSession } from './exportedSession';
export * from './serializeCsv';
export { serializeGpx, serializeGpxInPieces } from './serializeGpx';
export type { SessionDetails } from './sessionDetails';

export type { ExportedSession } from './exportedSession';
export * from './serializeCsv';
export { serializeGpx, serializeGpxInChunks } from './serializeGpx';
export type { SessionDetails } from './sessionDetails';

export * from './parseGpx';
export { serializeGpx } from './serializeGpx';

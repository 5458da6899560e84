export * from './parseGpx';
export * from './serializeGpx';

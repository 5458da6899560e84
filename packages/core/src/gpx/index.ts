export * from './parseGpx';

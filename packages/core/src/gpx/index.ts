export * from '../nmea';
export * from '../trackExport';
export * from './parseGpx';

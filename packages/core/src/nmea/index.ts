export * from './nmeaDecoder';
export type { NmeaFix } from './sentences';

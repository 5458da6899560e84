export type LocationPort = object;

export type AudioPort = object;

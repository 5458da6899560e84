export type BackgroundPort = object;

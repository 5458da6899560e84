export type MapComponent = object;

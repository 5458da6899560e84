/** A WGS 84 position in degrees. */
export interface Position {
  lat: number;
  lon: number;
}

/** Metres east (`x`) and north (`y`) of an origin. */
export interface LocalPoint {
  x: number;
  y: number;
}

export interface LocalProjection {
  project(position: Position): LocalPoint;
  unproject(point: LocalPoint): Position;
}

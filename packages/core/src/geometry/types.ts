/** A WGS 84 position in degrees. */
export interface Position {
  lat: number;
  lon: number;
}

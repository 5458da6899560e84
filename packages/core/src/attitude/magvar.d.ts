declare module 'magvar' {
  export function magvar(lat: number, lon: number, altitudeKm?: number, date?: Date): number;
}

/** A direction in the phone's axes: x to its right, y to its top edge, z out of its screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

/** The phone's orientation, as two perpendicular unit vectors. Unlike angles, these average. */
export interface DeviceOrientation {
  /** Away from the centre of the earth. */
  up: Vector3;
  /** Horizontally towards magnetic north. */
  north: Vector3;
}

/** `flat` has the phone's top edge towards the bow, and `upright` has its screen facing aft. */
export type Mounting = 'flat' | 'upright';

/** The boat's axes, as unit vectors. They are constant while the phone stays in its mount. */
export interface BoatAxes {
  bow: Vector3;
  starboard: Vector3;
  mast: Vector3;
}

export interface Attitude {
  /** Positive when the boat heels to starboard. */
  heelDeg: number;
  /** Positive when the bow is up. */
  pitchDeg: number;
  /** In [0, 360). */
  magneticHeadingDeg: number;
}

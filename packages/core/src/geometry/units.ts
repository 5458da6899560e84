export const METRES_PER_NM = 1852;
export const METRES_PER_SECOND_PER_KN = METRES_PER_NM / 3600;

export const KN_PER_SPEED_UNIT = {
  kn: 1,
  mps: 1 / METRES_PER_SECOND_PER_KN,
  kmh: 1000 / METRES_PER_NM,
  mph: 1609.344 / METRES_PER_NM,
};

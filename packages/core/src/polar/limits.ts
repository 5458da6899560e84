/** The bounds of a polar, whether it is imported or typed. */
export const POLAR_LIMITS = {
  maxFileBytes: 1024 * 1024,
  maxTwsKn: 100,
  maxTwaDeg: 180,
  maxSpeedKn: 60,
  maxTwsBinCount: 101,
  maxTwaBinCount: 361,
} as const;

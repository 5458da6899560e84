import { calculateCircularMeanDeg, findTimeInterval, interpolateDeg } from '@luffline/core';
import { z } from 'zod';

export const truthSchema = z.object({
  /** The mean of the minute that is centred on `t`. */
  wind: z
    .array(z.object({ t: z.number(), twdDeg: z.number(), twsKn: z.number().nullish() }))
    .min(1),
  manoeuvres: z.array(z.object({ t: z.number(), type: z.enum(['tack', 'gybe']) })),
});

/** What a boat's instruments recorded. */
export type Truth = z.infer<typeof truthSchema>;

export function calculateMeanTwdDeg({ wind }: Truth): number {
  return calculateCircularMeanDeg(wind.map(({ twdDeg }) => twdDeg)) ?? 0;
}

export function interpolateTrueTwdDeg({ wind }: Truth, t: number): number {
  const { from, to, fraction } = findTimeInterval(wind, t);
  return interpolateDeg(from.twdDeg, to.twdDeg, fraction);
}

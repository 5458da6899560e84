import { HOUR_MS, type WindRecord } from '@luffline/core';

import { buildTrack, START_T } from './buildTrack';
import { buildFields } from './buildWeather';
import type { TestPhone } from './launchTestPhone';
import { seedSession } from './seedPhone';
import type { TestServer } from './startTestServer';

export const VENUE = { lat: 50.5, lon: -2.5 };

/**
 * Covers `VENUE` for three hours from `START_T` with a wind of 9.72 kn from 270°, 1.2 m waves, and
 * a current of 0.5 m/s that sets east.
 */
export async function seedWeather({ repositories }: TestServer) {
  const values = { windEast: 5, windNorth: 0, waveHeight: 1.2, currentEast: 0.5, currentNorth: 0 };
  const times = [START_T, START_T + 3 * HOUR_MS];
  await repositories.weather.saveFields(times.flatMap((validT) => buildFields(values, { validT })));
}

/** Stores a session of 200 s on a course of 90°, where `seedWeather` has coverage. */
export function seedCoveredSession(phone: TestPhone, windRecords: WindRecord[] = []) {
  const trackPoints = buildTrack([{ durationS: 201, headingDeg: 90 }], { origin: VENUE });
  return seedSession(phone, { trackPoints, windRecords });
}

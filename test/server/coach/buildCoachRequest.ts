import { randomUUID } from 'node:crypto';

import type { CoachRequest } from '@luffline/protocol';

const NO_SAILING = {
  durationS: 0,
  sogKn: null,
  vmgKn: null,
  pctPolar: null,
  portSogKn: null,
  starboardSogKn: null,
  twaDeg: null,
  heelDeg: null,
  targetSpeedKn: null,
  targetTwaDeg: null,
};

/** Returns a new question about a session with overstanding and slow tacks to port. */
export function buildCoachRequest(overrides: Partial<CoachRequest> = {}): CoachRequest {
  return {
    questionId: randomUUID(),
    question: 'How were my tacks?',
    recentTurns: [],
    statistics: {
      hullType: 'keelboat',
      raceNumber: null,
      durationS: 3600,
      distanceNm: 5.9,
      avgSogKn: 5.9,
      maxSogKn: 7.4,
      avgPctPolar: 94,
      liftedTackPct: 64,
      upwind: {
        durationS: 2000,
        sogKn: 5.6,
        vmgKn: 4.2,
        pctPolar: 95,
        portSogKn: 5.5,
        starboardSogKn: 5.7,
        twaDeg: 42,
        heelDeg: null,
        targetSpeedKn: 5.8,
        targetTwaDeg: 40,
      },
      reach: NO_SAILING,
      downwind: { ...NO_SAILING, durationS: 1200, sogKn: 6.2, vmgKn: 5.4, twaDeg: 150 },
      tacks: { count: 12, speedKeptPct: 64, recoveryS: 18, distanceLostM: 9 },
      gybes: { count: 5, speedKeptPct: 85, recoveryS: 6, distanceLostM: 3 },
      legCount: 2,
      legs: [
        {
          number: 1,
          type: 'upwind',
          durationS: 2300,
          sogKn: 5.5,
          vmgKn: 4.1,
          pctPolar: 96,
          shiftGainM: 45,
          currentGainM: -120,
          overstoodM: 170,
        },
        {
          number: 2,
          type: 'downwind',
          durationS: 1300,
          sogKn: 6.1,
          vmgKn: 5.3,
          pctPolar: 91,
          shiftGainM: null,
          currentGainM: 70,
          overstoodM: null,
        },
      ],
      starts: [{ raceNumber: 1, sogKn: 5.1, line: { distanceM: 4, biasDeg: 6, favoured: 'pin' } }],
    },
    conditions: {
      wind: { twdDeg: 225, twsKn: 12, source: 'manual' },
      shiftRangeDeg: 18,
      waveHeightM: 0.6,
      currentSpeedKn: 0.2,
      currentDirDeg: 80,
    },
    findings: [
      {
        kind: 'headedTack',
        tackCount: 12,
        liftDeg: 6,
        lostM: 88,
      },
      {
        kind: 'slowDirection',
        type: 'tack',
        toSide: 'port',
        count: 6,
        speedKeptPct: 48,
        otherSpeedKeptPct: 80,
        lostM: 62,
      },
    ],
    skippedChecks: ['heel'],
    ...overrides,
  };
}

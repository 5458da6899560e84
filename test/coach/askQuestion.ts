import type { SessionInput } from '@luffline/core';
import { createTrackContext } from '@luffline/dev/tools/createTrackContext';
import { coachRequestSchema } from '@luffline/protocol';
import { composeAnswer } from '@luffline/server/src/coach/composeAnswer';

import { buildRaceRecord, buildWaiting, getTrackTime } from '@test/support/buildRace';
import { buildTrack, buildTurn, NORTHERLY_WIND } from '@test/support/buildTrack';

/** Returns a beat of 322 s whose two tacks slow to `turnSpeedsKn`, then a run of 218 s. */
function buildLap(speedKn: number, turnSpeedsKn: number[]) {
  return [
    { durationS: 75, headingDeg: 315, speedKn },
    ...buildTurn(315, 45, turnSpeedsKn[0]),
    { durationS: 150, headingDeg: 45, speedKn },
    ...buildTurn(45, 315, turnSpeedsKn[1]),
    { durationS: 75, headingDeg: 315, speedKn },
    { durationS: 218, headingDeg: 180, speedKn: speedKn + 0.5 },
  ];
}

export const TWO_RACES: SessionInput = {
  trackPoints: buildTrack([
    ...buildWaiting(2),
    ...buildLap(5, [4, 3]),
    ...buildLap(6, [2.4, 4.2]),
    ...buildWaiting(4),
    ...buildLap(7, [6.3, 5.6]),
  ]),
  windRecords: NORTHERLY_WIND,
  polar: null,
  races: [
    buildRaceRecord(120, { finishT: getTrackTime(1199) }),
    buildRaceRecord(1440, { finishT: getTrackTime(1979) }),
  ],
};

export const CONTEXT = createTrackContext(TWO_RACES);
export const EMPTY_CONTEXT = createTrackContext({ trackPoints: [], windRecords: [], polar: null });
export const SPARSE_CONTEXT = createTrackContext({
  ...TWO_RACES,
  trackPoints: TWO_RACES.trackPoints.filter((_, index) => index % 6 === 0),
});

/** Returns the composed answer for `CONTEXT` with `overrides`, with plain spaces before units. */
export function askQuestion(question: string, overrides = {}) {
  const request = { ...CONTEXT, questionId: 'question-1', question, recentTurns: [], ...overrides };
  const { answer, isAnswered } = composeAnswer(coachRequestSchema.parse(request));
  return { answer: answer.replaceAll('\u00A0', ' '), isAnswered };
}

import { buildRaceRecord, buildReport, getTrackTime, TWO_LAPS } from '@test/support/buildRace';
import { buildTrack } from '@test/support/buildTrack';

import { selectRaceReport } from './selectRace';

const report = buildReport(buildTrack(TWO_LAPS), {
  races: [
    buildRaceRecord(0, { finishT: getTrackTime(500) }),
    buildRaceRecord(520, { id: 'second', finishT: getTrackTime(1000) }),
  ],
});

test('gives the totals of the race', () => {
  expect(selectRaceReport(report, 'second').totals.durationS).toBe(480);
});

test('gives a race the difference of its clock times as its duration', () => {
  const race = buildRaceRecord(10.9, { id: 'logged', finishT: getTrackTime(500.2) });

  const raceReport = selectRaceReport(
    buildReport(buildTrack(TWO_LAPS), { races: [race] }),
    'logged',
  );

  expect(raceReport.totals.durationS).toBe(490);
});

test('keeps the index and name that each leg has in the whole session', () => {
  expect(selectRaceReport(report, 'second').legs).toMatchObject([
    { index: 2, name: { kind: 'beat', number: 1 } },
    { index: 3, name: { kind: 'run', number: 1 } },
  ]);
});

test('keeps only the laylines of the race', () => {
  expect(selectRaceReport(report, 'second').laylines).toMatchObject([{ legIndex: 2 }]);
});

test('gives the whole session for an unknown race', () => {
  expect(selectRaceReport(report, 'removed').totals.durationS).toBe(1019);
});

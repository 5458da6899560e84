import { TWO_LAPS } from '@test/support/buildRace';
import { buildTrack, START_T } from '@test/support/buildTrack';

import { addMark, moveMark, removeMark } from './markEditing';

const TRACK = buildTrack(TWO_LAPS);
const getPosition = (second: number) => ({ lat: TRACK[second].lat, lon: TRACK[second].lon });
const WINDWARD_MARK = { t: START_T + 300_000, correctionId: null };
const CORRECTED_MARK = { ...WINDWARD_MARK, correctionId: 'old' };

function buildState({ marks = [], kind = null } = {}) {
  const corrections = kind ? [{ id: 'old', kind, t: START_T + 300_000, positions: [] }] : [];
  return { track: TRACK, marks, corrections, createId: () => 'new' };
}

test('an added mark takes the time at which the boat passed it', () => {
  expect(addMark(buildState(), getPosition(300))).toMatchObject([
    { kind: 'added', t: START_T + 300_000 },
  ]);
});

test('a mark that is added at a marked buoy goes on the next lap', () => {
  expect(addMark(buildState({ marks: [WINDWARD_MARK] }), getPosition(300))[0].t).toBeGreaterThan(
    START_T + 800_000,
  );
});

test('moving a detected mark adds a correction at its time', () => {
  expect(moveMark(buildState(), WINDWARD_MARK, [getPosition(280)])).toEqual([
    { id: 'new', kind: 'moved', t: START_T + 300_000, positions: [getPosition(280)] },
  ]);
});

test('moving an added mark changes its time and keeps its lap', () => {
  expect(moveMark(buildState({ kind: 'added' }), CORRECTED_MARK, [getPosition(200)])).toMatchObject(
    [{ id: 'old', t: START_T + 200_000 }],
  );
});

test('removing an added mark leaves no correction', () => {
  expect(removeMark(buildState({ kind: 'added' }), CORRECTED_MARK)).toEqual([]);
});

test('removing a moved mark also removes the detected mark that it replaced', () => {
  expect(removeMark(buildState({ kind: 'moved' }), CORRECTED_MARK)).toEqual([
    { id: 'old', kind: 'removed', t: START_T + 300_000, positions: [] },
  ]);
});

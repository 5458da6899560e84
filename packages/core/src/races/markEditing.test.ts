import { TWO_LAPS } from '@test/support/buildRace';
import { buildTrack, START_T } from '@test/support/buildTrack';

import { calculateDistanceM } from '../geometry';
import { addMark, groupBuoys, moveMark, removeMark, toggleGate } from './markEditing';

const TRACK = buildTrack(TWO_LAPS);
const getPosition = (second: number) => ({ lat: TRACK[second].lat, lon: TRACK[second].lon });
const buildTouchAt = (second: number) => ({ position: getPosition(second), radiusM: 50 });
const WINDWARD_MARK = { t: START_T + 300_000, positions: [getPosition(300)], correctionId: null };
const CORRECTED_MARK = { ...WINDWARD_MARK, correctionId: 'old' };

function buildState({ marks = [], kind = null } = {}) {
  const corrections = kind ? [{ id: 'old', kind, t: START_T + 300_000, positions: [] }] : [];
  return { track: TRACK, marks, corrections, createId: () => 'new' };
}

test('an added mark takes the time at which the boat passed it', () => {
  expect(addMark(buildState(), buildTouchAt(300))).toMatchObject([
    { kind: 'added', t: START_T + 300_000 },
  ]);
});

test('a mark that is added at a marked buoy is assigned to the next lap', () => {
  expect(addMark(buildState({ marks: [WINDWARD_MARK] }), buildTouchAt(300))[0].t).toBe(
    START_T + 812_000,
  );
});

test('moving a detected mark adds a correction at its time', () => {
  expect(moveMark(buildState(), { mark: WINDWARD_MARK, buoyIndex: 0 }, buildTouchAt(280))).toEqual([
    { id: 'new', kind: 'moved', t: START_T + 300_000, positions: [getPosition(280)] },
  ]);
});

test('moving a mark again updates its correction', () => {
  const buoy = { mark: CORRECTED_MARK, buoyIndex: 0 };

  expect(moveMark(buildState({ kind: 'moved' }), buoy, buildTouchAt(280))).toMatchObject([
    { id: 'old', positions: [getPosition(280)] },
  ]);
});

test('a mark that is dragged far along the track is replaced by one at the new time', () => {
  const buoy = { mark: WINDWARD_MARK, buoyIndex: 0 };

  expect(moveMark(buildState(), buoy, buildTouchAt(150))).toMatchObject([
    { kind: 'removed', t: START_T + 300_000 },
    { kind: 'added', t: START_T + 150_000 },
  ]);
});

test('a mark becomes a gate that is 60 m wide', () => {
  const [{ positions }] = toggleGate(buildState(), { ...WINDWARD_MARK, ...getPosition(300) });

  expect(calculateDistanceM(positions[0], positions[1])).toBeCloseTo(60, 0);
});

test('a gate becomes the buoy that was rounded', () => {
  const positions = [getPosition(280), getPosition(300)];
  const gate = { ...WINDWARD_MARK, ...getPosition(300), positions };

  expect(toggleGate(buildState(), gate)).toMatchObject([{ positions: [getPosition(300)] }]);
});

test('a tap away from the track adds no mark', () => {
  expect(addMark(buildState(), { position: { lat: 50.7, lon: -2.4 }, radiusM: 50 })).toEqual([]);
});

test('removing an added mark leaves no correction', () => {
  expect(removeMark(buildState({ kind: 'added' }), CORRECTED_MARK)).toEqual([]);
});

test('removing a moved mark also removes the detected mark that it replaced', () => {
  expect(removeMark(buildState({ kind: 'moved' }), CORRECTED_MARK)).toEqual([
    { id: 'old', kind: 'removed', t: START_T + 300_000, positions: [] },
  ]);
});

test('groups the two roundings of the windward mark', () => {
  const marks = [300, 510, 810].map((second, index) => ({
    number: index + 1,
    positions: [getPosition(second)],
  }));

  expect(groupBuoys(marks).map((buoys) => buoys.map(({ mark }) => mark.number))).toEqual([
    [1, 3],
    [2],
  ]);
});

import { summarizeManoeuvres } from './summarizeManoeuvres';

const TACK = {
  type: 'tack',
  context: 'racing',
  grade: 'B',
  fromSide: 'port',
  speedKeptPct: 80,
  recoveryS: 10,
  turnAngleDeg: 90,
  distanceLostM: 8,
};

test('averages each side separately', () => {
  const { tack } = summarizeManoeuvres([
    TACK,
    { ...TACK, speedKeptPct: 70 },
    { ...TACK, fromSide: 'starboard', speedKeptPct: 60 },
  ]);

  expect(tack).toMatchObject({
    port: { count: 2, avgSpeedKeptPct: 75 },
    starboard: { count: 1, avgSpeedKeptPct: 60 },
    both: { count: 3, avgSpeedKeptPct: 70 },
  });
});

test('averages metres lost over the manoeuvres that have it', () => {
  const { tack } = summarizeManoeuvres([TACK, { ...TACK, distanceLostM: null }]);

  expect(tack.both.avgDistanceLostM).toBe(8);
});

test.each(['preStart', 'rounding', 'quickPair', 'outsideRace'])('excludes a %s turn', (context) => {
  const { tack } = summarizeManoeuvres([TACK, { ...TACK, context, turnAngleDeg: 170 }]);

  expect(tack.both).toMatchObject({ count: 1, avgTurnAngleDeg: 90 });
});

test('counts an ungraded turn, and takes no speed from it', () => {
  const { tack } = summarizeManoeuvres([TACK, { ...TACK, grade: null, speedKeptPct: 30 }]);

  expect(tack.both).toMatchObject({ count: 2, avgSpeedKeptPct: 80 });
});

test('has no means for a type without manoeuvres', () => {
  expect(summarizeManoeuvres([TACK]).gybe.both).toMatchObject({ count: 0, avgSpeedKeptPct: null });
});

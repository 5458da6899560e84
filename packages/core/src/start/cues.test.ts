import { listCues, normalizeMarks } from './cues';

test.each([
  ['signal', [300, 240, 60, 0]],
  ['interval', [50, 40, 30, 20, 10]],
  ['count', [9, 8, 7, 6, 5, 4, 3, 2, 1]],
])('5-4-1-0 has its %s cues at %j s', (kind, expectedS) => {
  const cues = listCues([5, 4, 1, 0]).filter((cue) => cue.kind === kind);

  expect(cues.map(({ remainingS }) => remainingS)).toEqual(expectedS);
});

test('normalizes marks to distinct minutes that descend to the gun', () => {
  expect(normalizeMarks([1, 10, 5, 5])).toEqual([10, 5, 1, 0]);
});

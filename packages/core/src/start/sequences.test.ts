import { normalizeMarks } from './sequences';

test('normalizes marks to distinct minutes that descend to the gun', () => {
  expect(normalizeMarks([1, 10, 5, 5])).toEqual([10, 5, 1, 0]);
});

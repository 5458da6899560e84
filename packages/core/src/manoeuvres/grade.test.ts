import { gradeSpeedKept } from './grade';

test.each([
  [85, 'A'],
  [84, 'B'],
  [75, 'B'],
  [74, 'C'],
  [65, 'C'],
  [64, 'D'],
  [55, 'D'],
  [54, 'E'],
])('grades %d percent as %s', (speedKeptPct, expectedGrade) => {
  expect(gradeSpeedKept(speedKeptPct)).toBe(expectedGrade);
});

test('grades the rounded percentage', () => {
  expect(gradeSpeedKept((3.3 / 6) * 100)).toBe('D');
});

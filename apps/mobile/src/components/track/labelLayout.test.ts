import { layOutLabels } from './labelLayout';

const ANCHOR = { x: 100, y: 100, width: 50 };

test('positions a label to the right of its boat', () => {
  expect(layOutLabels([ANCHOR], 300)).toMatchObject([{ x: 113, y: 91 }]);
});

test('positions a label to the left of a boat at the right edge', () => {
  expect(layOutLabels([ANCHOR], 150)).toMatchObject([{ x: 37, y: 91 }]);
});

test('moves the lower of two overlapping labels down', () => {
  expect(layOutLabels([{ ...ANCHOR, y: 105 }, ANCHOR], 300)).toMatchObject([{ y: 110 }, { y: 91 }]);
});

test('does not move labels that are side by side', () => {
  expect(layOutLabels([ANCHOR, { ...ANCHOR, x: 160 }], 300)).toMatchObject([{ y: 91 }, { y: 91 }]);
});

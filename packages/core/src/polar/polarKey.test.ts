import { runSimulation, SIMULATOR_POLAR } from '@luffline/dev/simulator';

import { analyzeSession } from '../analysis/analyzeSession';
import { createPolarKeyResolver, findTwsRange } from './polarKey';

function raiseColumns(isSelected) {
  const { twsBins, targets } = SIMULATOR_POLAR;
  const raiseTarget = (speedKn, index) =>
    speedKn && isSelected(twsBins[index]) ? speedKn + 1 : speedKn;
  return { ...SIMULATOR_POLAR, targets: targets.map((row) => row.map(raiseTarget)) };
}

test.each([
  { speedsKn: [12], expectedColumnsKn: [12] },
  { speedsKn: [11], expectedColumnsKn: [10, 12] },
  { speedsKn: [12.5, null, 10], expectedColumnsKn: [10, 12, 14] },
  { speedsKn: [1], expectedColumnsKn: [2] },
  { speedsKn: [31], expectedColumnsKn: [30] },
  { speedsKn: [null], expectedColumnsKn: [] },
])(
  'the key for $speedsKn kn depends on the columns $expectedColumnsKn',
  ({ speedsKn, expectedColumnsKn }) => {
    const range = findTwsRange(speedsKn.map((twsKn) => ({ twsKn })));
    const getKey = (grid) => createPolarKeyResolver(grid)(range);

    const columnsKn = SIMULATOR_POLAR.twsBins.filter(
      (columnKn) => getKey(raiseColumns((twsKn) => twsKn === columnKn)) !== getKey(SIMULATOR_POLAR),
    );

    expect(columnsKn).toEqual(expectedColumnsKn);
  },
);

test('a report does not depend on the columns outside its wind range', () => {
  const { trackPoints, meanWind } = runSimulation({ twsKn: 11, durationS: 2400 });
  const input = { trackPoints, windRecords: [{ ...meanWind, twsKn: 11 }] };
  const polar = raiseColumns((twsKn) => twsKn < 10 || twsKn > 12);

  expect(analyzeSession({ ...input, polar }).report).toEqual(
    analyzeSession({ ...input, polar: SIMULATOR_POLAR }).report,
  );
});

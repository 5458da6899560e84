import { analyzeTrack } from '@test/support/buildRace';
import { buildCourse, buildTrack } from '@test/support/buildTrack';

import { createTurnTrace } from './turnTrace';

test.each([
  [315, 45, 4.24, 90],
  [45, 315, 4.24, 90],
  [140, 220, 4.6, 80],
  [220, 140, 4.6, 80],
])(
  'a turn from %i° to %i° ends at a VMG of %d kn, %i° round',
  (fromDeg, toDeg, vmgKn, turnedDeg) => {
    const { samples, report } = analyzeTrack(buildTrack(buildCourse([fromDeg, toDeg])));

    expect(createTurnTrace(samples, report.manoeuvres[0]).at(-1)).toMatchObject({
      vmgKn: expect.closeTo(vmgKn),
      turnedDeg: expect.closeTo(turnedDeg),
    });
  },
);

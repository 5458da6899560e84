import { buildTrack } from '@test/support/buildTrack';

import { parseGpx } from './parseGpx';
import { serializeGpx } from './serializeGpx';

const TRACK = buildTrack([{ durationS: 3, headingDeg: 45 }]);

function roundTripTrack(name, trackPoints) {
  return parseGpx(Buffer.from(serializeGpx({ name, trackPoints })));
}

test('round-trips the values of a point', () => {
  const values = {
    t: TRACK[0].t + 250,
    lat: 50.600001,
    lon: -2.400001,
    cogDeg: 45.5,
    headingDeg: 41.2,
    heelDeg: -14.3,
    pitchDeg: 0,
  };

  const { trackPoints } = roundTripTrack('Race', [
    { ...TRACK[0], ...values, sogKn: 5.43 },
    TRACK[1],
  ]);

  expect(trackPoints[0]).toMatchObject({ ...values, sogKn: expect.closeTo(5.43, 3) });
});

test('keeps unknown values null', () => {
  const values = { sogKn: null, cogDeg: null, headingDeg: null, heelDeg: null, pitchDeg: null };

  const { trackPoints } = roundTripTrack('Race', [{ ...TRACK[0], ...values }, TRACK[1]]);

  expect(trackPoints[0]).toMatchObject(values);
});

test('round-trips a pause of any length', () => {
  const { trackPoints } = roundTripTrack('Race', [
    TRACK[0],
    TRACK[1],
    { ...TRACK[2], segmentIndex: 1 },
  ]);

  expect(trackPoints.map(({ segmentIndex }) => segmentIndex)).toEqual([0, 0, 1]);
});

test.each(['Tom & Jerry </name> "1" &amp;', 'Ærø ⛵ 🏁'])('round-trips the name %s', (name) => {
  expect(roundTripTrack(name, TRACK).name).toBe(name);
});

test('omits control characters, which XML forbids', () => {
  expect(serializeGpx({ name: 'Race\u0000 1', trackPoints: TRACK })).toContain(
    '<name>Race 1</name>',
  );
});

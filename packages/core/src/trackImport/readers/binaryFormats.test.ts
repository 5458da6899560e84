import { buildTrack, START_T } from '@test/support/buildTrack';

import { createVkxRow, encodeFit, encodeVkx } from '../../../../../dev/trackFiles/encodeBinary';
import { parseTrackFile } from '../parseTrackFile';

const TRACK = buildTrack([
  { durationS: 300, headingDeg: 45, heelDeg: 15 },
  { durationS: 300, headingDeg: 315, heelDeg: -15 },
]);

function parseTrack(bytes) {
  return parseTrackFile(bytes).tracks[0];
}

describe('FIT', () => {
  test('gives the speed in knots', () => {
    expect(parseTrack(encodeFit(TRACK)).points[0].sogKn).toBeCloseTo(6);
  });

  test('starts a segment after the timer was stopped', () => {
    const { points } = parseTrack(
      encodeFit([...TRACK.slice(0, 3), { ...TRACK[20], segmentIndex: 1 }]),
    );

    expect(points.map(({ segmentIndex }) => segmentIndex)).toEqual([0, 0, 0, 1]);
  });

  test('is read when the device never wrote its size', () => {
    expect(parseTrack(encodeFit(TRACK).fill(0, 4, 8).subarray(0, -2)).points).toHaveLength(600);
  });

  test('can be a chain of files', () => {
    const bytes = Buffer.concat([encodeFit(TRACK.slice(0, 100)), encodeFit(TRACK.slice(100))]);

    expect(parseTrack(bytes).points).toHaveLength(600);
  });

  test('can have compressed timestamps', () => {
    const file = encodeFit(TRACK.slice(0, 1)).fill(0, 4, 8).subarray(0, -2);
    // Local type 2 is a record with only a latitude and a longitude. START_T is 16 s into its 32.
    const definition = Buffer.of(0x42, 0, 0, 20, 0, 2, 0, 4, 0x85, 1, 4, 0x85);
    const record = Buffer.of(0x80 | (2 << 5) | 19, 0, 0, 0, 0x24, 0, 0, 0, 0xfe);

    expect(parseTrack(Buffer.concat([file, definition, record])).points[1].t).toBe(START_T + 3000);
  });
});

describe('VKX', () => {
  function createTimerRow(elapsedS, event) {
    return createVkxRow(0x04, 13, START_T + elapsedS * 1000).fill(event, 9, 10);
  }

  function createPingRow(elapsedS, lineEnd, lon) {
    const row = createVkxRow(0x05, 17, START_T + elapsedS * 1000).fill(lineEnd, 9, 10);
    row.writeFloatLE(50.6, 10);
    row.writeFloatLE(lon, 14);
    return row;
  }

  function createWindRow(t, directionDeg) {
    const row = createVkxRow(0x0a, 16, t);
    row.writeFloatLE(directionDeg, 9);
    row.writeFloatLE(7.645, 13);
    return row;
  }

  test('gives the speed, heading and heel', () => {
    expect(parseTrack(encodeVkx(TRACK)).points[0]).toMatchObject({
      sogKn: expect.closeTo(6),
      headingDeg: expect.closeTo(45),
      heelDeg: expect.closeTo(15),
    });
  });

  test('gives no heel from a device that is not fixed to the boat', () => {
    expect(parseTrack(encodeVkx(TRACK, [createVkxRow(0x08, 13, 0)])).points[0].heelDeg).toBeNull();
  });

  test('gives a race on the line that was last pinged before its gun', () => {
    const pings = [
      createPingRow(1, 0, -2.41),
      createPingRow(5, 1, -2.399),
      createPingRow(9, 0, -2.401),
    ];
    const events = [createTimerRow(10, 1), createTimerRow(310, 3), createTimerRow(500, 4)];

    expect(parseTrack(encodeVkx(TRACK, [...pings, ...events])).races).toMatchObject([
      {
        sequenceStartT: START_T + 10_000,
        gunT: START_T + 310_000,
        finishT: START_T + 500_000,
        line: {
          pin: { lon: expect.closeTo(-2.401, 5) },
          boatEnd: { lon: expect.closeTo(-2.399, 5) },
        },
      },
    ]);
  });

  test('excludes a line that was set at another venue', () => {
    const pings = [createPingRow(1, 0, -1.3), createPingRow(1, 1, -1.299)];

    expect(parseTrack(encodeVkx(TRACK, pings)).startLines).toEqual([]);
  });

  // At 6 kn and 45° to a northerly of 10 kn, the apparent wind is 28.4° off the bow.
  test.each([
    ['the bow', 331.6, 28.4],
    ['north', 16.6, 343.4],
  ])('gives the true wind for apparent directions from %s', (_reference, portDeg, starboardDeg) => {
    const rows = TRACK.map(({ t }, index) =>
      createWindRow(t, index < 300 ? portDeg : starboardDeg),
    );

    expect(parseTrack(encodeVkx(TRACK, rows)).points[0]).toMatchObject({
      twdDeg: expect.closeTo(0, 0),
      twsKn: expect.closeTo(10, 1),
    });
  });

  test('resumes at the next page after an unknown row', () => {
    const firstPage = encodeVkx(TRACK.slice(0, 20), [createVkxRow(0x77, 20, TRACK[10].t)]);

    expect(parseTrackFile(Buffer.concat([firstPage, encodeVkx(TRACK.slice(20))]))).toMatchObject({
      damage: 'corrupt',
      tracks: [{ points: { length: 590 } }],
    });
  });
});

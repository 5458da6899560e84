import { buildRaceRecord, buildReport } from '@test/support/buildRace';
import { buildCourse, buildTrack, ORIGIN, START_T } from '@test/support/buildTrack';

import { calculateDestination } from '../geometry';
import { findNearestByTime } from '../track/timeSeries';

/** Four tacks in a wind from 110°, over 344 s. */
const BEAT = buildCourse([65, 155, 65, 155, 65]);
const REACH = [{ durationS: 1200, headingDeg: 200 }];

function buildRecord(twdDeg, elapsedS = 0, source = 'manual') {
  return { t: START_T + elapsedS * 1000, twdDeg, twsKn: 10, source };
}

function logWind(trackPoints, durationS = Infinity) {
  return trackPoints.map((point, index) =>
    index < durationS ? { ...point, twdDeg: 100, twsKn: 14 } : point,
  );
}

function findWind({ windSeries }, elapsedS) {
  return findNearestByTime(windSeries, START_T + elapsedS * 1000);
}

describe('order of sources', () => {
  const windRecords = [buildRecord(120)];
  const fleetWindSeries = [0, 120, 240, 360].map((elapsedS) => ({
    t: START_T + elapsedS * 1000,
    twdDeg: 105,
    twsKn: null,
  }));

  test('uses a logged wind with no record', () => {
    const { wind } = buildReport(logWind(buildTrack(REACH)), { windRecords: [] });

    expect(wind).toEqual({ twdDeg: 100, twsKn: 14, source: 'instrument' });
  });

  test('takes % polar from the logged wind speed, not the entered one', () => {
    const polar = {
      twsBins: [10, 14],
      twaBins: [60, 120],
      targets: [
        [6, 8],
        [6, 8],
      ],
    };

    const { legs } = buildReport(logWind(buildTrack(REACH)), { windRecords, polar });

    expect(legs[0].avgPctPolar).toBeCloseTo(75);
  });

  test('prefers the instrument to the fleet', () => {
    const { wind } = buildReport(logWind(buildTrack(BEAT)), { windRecords, fleetWindSeries });

    expect(wind).toEqual({ twdDeg: 100, twsKn: 14, source: 'instrument' });
  });

  test('prefers the fleet to the track, and keeps the recorded speed', () => {
    const { wind } = buildReport(buildTrack(BEAT), { windRecords, fleetWindSeries });

    expect(wind).toEqual({ twdDeg: 105, twsKn: 10, source: 'fleet' });
  });

  test.each([95, 125])('corrects an entry of %d° from the tacks', (enteredDeg) => {
    const report = buildReport(buildTrack(BEAT), { windRecords: [buildRecord(enteredDeg)] });

    expect(report).toMatchObject({
      wind: { twdDeg: expect.closeTo(110, 0), source: 'track' },
      recordedWind: { twdDeg: enteredDeg, source: 'manual' },
    });
  });

  test('uses the entry on a track with two tacks', () => {
    const { wind } = buildReport(buildTrack(buildCourse([65, 155, 65])), { windRecords });

    expect(wind).toEqual({ twdDeg: 120, twsKn: 10, source: 'manual' });
  });

  test('uses only the entry when it is exact', () => {
    const input = { windRecords, fleetWindSeries, isWindExact: true };

    const { wind } = buildReport(logWind(buildTrack(BEAT)), input);

    expect(wind).toEqual({ twdDeg: 120, twsKn: 10, source: 'manual' });
  });

  test('ignores isWindExact without a record', () => {
    const { wind } = buildReport(buildTrack(BEAT), { windRecords: [], isWindExact: true });

    expect(wind.source).toBe('estimated');
  });

  test('names the source that was used while sailing, however long the boat was moored', () => {
    const moored = { durationS: 3600, headingDeg: 200, speedKn: 0 };

    const { wind } = buildReport(logWind(buildTrack([...REACH, moored]), 1200), { windRecords });

    expect(wind.source).toBe('instrument');
  });

  test('uses more than 100 records as they are', () => {
    const manyRecords = Array.from({ length: 101 }, (_, index) => buildRecord(120, index));

    expect(buildReport(buildTrack(BEAT), { windRecords: manyRecords }).wind.twdDeg).toBe(120);
  });

  test('returns to the entry after the instrument stops', () => {
    const report = buildReport(logWind(buildTrack(REACH), 600), { windRecords });

    expect(findWind(report, 1000)).toMatchObject({ twdDeg: 120, twsKn: 10 });
  });

  test('keeps the mean logged direction after the instrument stops, without an entry', () => {
    const report = buildReport(logWind(buildTrack(REACH), 600), { windRecords: [] });

    expect(findWind(report, 1000)).toMatchObject({ twdDeg: 100, twsKn: null });
  });
});

describe('following the track', () => {
  const VEERED_BEAT = buildCourse([95, 185, 95, 185, 95]);
  const TWO_BEATS = buildTrack([...BEAT, { durationS: 3600, headingDeg: 290 }, ...VEERED_BEAT]);

  test.each([
    [110, 170],
    [140, 4110],
  ])('follows a veer between two beats to %d° at %d s', (expectedDeg, elapsedS) => {
    const report = buildReport(TWO_BEATS, { windRecords: [buildRecord(120)] });

    expect(findWind(report, elapsedS).twdDeg).toBeCloseTo(expectedDeg, 0);
  });

  test('does not classify a close reach as a header', () => {
    const trackPoints = buildTrack([...BEAT, { durationS: 900, headingDeg: 45 }]);

    const report = buildReport(trackPoints, { windRecords: [buildRecord(110)] });

    expect(findWind(report, 1000).twdDeg).toBeCloseTo(110, 0);
  });

  test('a later entry leaves the earlier wind unchanged', () => {
    const before = buildReport(TWO_BEATS, { windRecords: [buildRecord(120)] });

    const after = buildReport(TWO_BEATS, {
      windRecords: [buildRecord(120), buildRecord(200, 600)],
    });

    expect(after.windSeries.slice(0, 10)).toEqual(before.windSeries.slice(0, 10));
  });

  test('a wind for a later race leaves the first race’s favoured end', () => {
    // The line bears 205°, so the pin is favoured in a wind from 110°, and the boat in one from 140°.
    const line = {
      pin: ORIGIN,
      boatEnd: calculateDestination(ORIGIN, 200, 205),
      isDownwindStart: false,
    };

    const { races } = buildReport(TWO_BEATS, {
      windRecords: [buildRecord(110), buildRecord(140, 600)],
      races: [buildRaceRecord(200, { line })],
    });

    expect(races[0].start.line.bias.favoured).toBe('pin');
  });

  test('a mark overrides the tacks before it', () => {
    const windRecords = [buildRecord(110), buildRecord(130, 600, 'observed')];

    const report = buildReport(buildTrack([...BEAT, ...REACH]), { windRecords });

    expect(findWind(report, 700).twdDeg).toBe(130);
  });
});

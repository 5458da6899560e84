import { HOUR_MS, MINUTE_MS, type WindRecord } from '@luffline/core';

import { buildTackTrack, START_T } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { playTrack, startRecording } from '@test/support/recordTrack';
import { seedSession } from '@test/support/seedPhone';

const SOUTHERLY = { twdDeg: 180, twsKn: 10 };
const TWO_MARKS: WindRecord[] = [
  { t: START_T, twdDeg: 350, twsKn: null, source: 'observed' },
  { t: START_T + 60_000, twdDeg: 10, twsKn: null, source: 'observed' },
];

async function launchPhone() {
  const phone = await launchTestPhone();
  return { phone, wind: phone.services.weather.wind };
}

describe('the preset wind', () => {
  test('survives a restart', async () => {
    const { phone, wind } = await launchPhone();
    wind.saveWind(null, SOUTHERLY);

    const { services } = await phone.restart(HOUR_MS);

    expect(services.weather.wind.findReading(null)).toEqual(SOUTHERLY);
  });

  test('moves to the next session that is recorded', async () => {
    const { phone, wind } = await launchPhone();
    wind.saveWind(null, SOUTHERLY);

    const sessionId = await startRecording(phone);

    expect(wind.listRecords(sessionId)).toMatchObject([{ ...SOUTHERLY, source: 'manual' }]);
    expect(wind.listRecords(null)).toEqual([]);
  });

  test('is not adopted after six hours', async () => {
    const { phone, wind } = await launchPhone();
    wind.saveWind(null, SOUTHERLY);
    phone.clock.advanceBy(6 * HOUR_MS + 1);

    expect(wind.listRecords(await startRecording(phone))).toEqual([]);
  });
});

describe('during a recording', () => {
  test('a saved wind is added to the earlier ones', async () => {
    const { phone, wind } = await launchPhone();
    const sessionId = await startRecording(phone);
    wind.saveWind(sessionId, SOUTHERLY);
    phone.clock.advanceBy(1000);

    wind.saveWind(sessionId, { twdDeg: 200, twsKn: 12 });

    expect(wind.listRecords(sessionId)).toMatchObject([{ twdDeg: 180 }, { twdDeg: 200 }]);
  });

  test('a fetched wind takes effect and keeps the earlier entries', async () => {
    const { phone, wind } = await launchPhone();
    const sessionId = await startRecording(phone);
    wind.saveWind(sessionId, SOUTHERLY);
    phone.clock.advanceBy(1000);

    wind.saveFetchedWind(sessionId, [{ id: 'a', t: 0, twdDeg: 200, twsKn: 12, source: 'marine' }]);

    expect(wind.listRecords(sessionId)).toMatchObject([{ twdDeg: 180 }, { twdDeg: 200 }]);
    expect(wind.findReading(sessionId)).toEqual({ twdDeg: 200, twsKn: 12 });
  });

  test('a mark without a speed keeps the earlier speed', async () => {
    const { phone, wind } = await launchPhone();
    const sessionId = await startRecording(phone);
    wind.saveWind(sessionId, SOUTHERLY);
    phone.clock.advanceBy(1000);

    wind.markWind(sessionId, { twdDeg: 0, twsKn: null });

    expect(wind.findReading(sessionId)).toEqual({ twdDeg: 0, twsKn: 10 });
  });

  test('a tack is no longer offered after ten minutes', async () => {
    const { phone, wind } = await launchPhone();
    const sessionId = await startRecording(phone);
    playTrack(phone, buildTackTrack({ entrySpeedKn: 6, minSpeedKn: 3 }));

    phone.clock.advanceBy(10 * MINUTE_MS);

    expect(wind.findLastTack(sessionId)).toBeNull();
  });
});

describe('in a finished session', () => {
  test('a new direction replaces the marks', async () => {
    const { phone, wind } = await launchPhone();
    const sessionId = await seedSession(phone, { windRecords: TWO_MARKS });

    wind.saveWind(sessionId, SOUTHERLY);

    expect(wind.listRecords(sessionId)).toMatchObject([
      { ...SOUTHERLY, t: START_T, source: 'manual' },
    ]);
  });

  test('a new speed keeps the directions of the marks', async () => {
    const { phone, wind } = await launchPhone();
    const sessionId = await seedSession(phone, { windRecords: TWO_MARKS });

    wind.saveWind(sessionId, { ...wind.findReading(sessionId)!, twsKn: 8 });

    expect(wind.listRecords(sessionId)).toMatchObject([
      { twdDeg: 350, twsKn: 8 },
      { twdDeg: 10, twsKn: 8 },
    ]);
  });

  test('a direction that rounds to 360° is stored as 0°', async () => {
    const { phone, wind } = await launchPhone();
    const sessionId = await seedSession(phone);

    wind.saveWind(sessionId, { twdDeg: 359.7, twsKn: null });

    expect(wind.listRecords(sessionId)).toMatchObject([{ twdDeg: 0 }]);
  });
});

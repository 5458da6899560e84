import { setUpTestServer } from '@test/server/setUpTestServer';
import { buildTrack } from '@test/support/buildTrack';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { startRecording } from '@test/support/recordTrack';
import { seedSession } from '@test/support/seedPhone';
import { seedCoveredSession, seedWeather, VENUE } from '@test/support/seedWeather';
import { makePro, signIn } from '@test/support/setPro';

const MODEL_READING = { twdDeg: 270, twsKn: 9.7 };

const server = setUpTestServer();
let phone: TestPhone;
let weather: TestPhone['services']['weather'];

beforeEach(async () => {
  await seedWeather(server);
  phone = await launchTestPhone({ apiUrl: server.url });
  weather = phone.services.weather;
});

async function fetchWindOffline(sessionId: string | null) {
  phone.standIns.network.setOnline(false);
  await expect(weather.windFetcher.fetchWind(sessionId, VENUE)).rejects.toMatchObject({
    code: 'api.errors.offline',
  });
}

async function drainQueue({ standIns, services } = phone) {
  standIns.network.setOnline(true);
  await services.account.queue.waitUntilIdle();
}

describe('windFetcher', () => {
  test('returns a record for each hour of a session', async () => {
    const trackPoints = buildTrack([{ durationS: 7200, headingDeg: 0 }], { origin: VENUE });
    const sessionId = await seedSession(phone, { trackPoints });

    const records = await weather.windFetcher.fetchWind(sessionId, null);

    expect(records).toMatchObject([
      { twdDeg: 270, source: 'marine' },
      { twdDeg: 270, source: 'marine' },
    ]);
  });

  test('stores none of the records that it returns', async () => {
    const sessionId = await seedCoveredSession(phone);

    await weather.windFetcher.fetchWind(sessionId, null);

    expect(weather.wind.listRecords(sessionId)).toEqual([]);
  });

  test('rejects without a position or a finished track', async () => {
    await expect(weather.windFetcher.fetchWind(null, null)).rejects.toMatchObject({
      code: 'weather.errors.noPosition',
    });
  });

  test('completes a queued fetch after a restart', async () => {
    const sessionId = await seedCoveredSession(phone);
    await fetchWindOffline(sessionId);

    const restartedPhone = await phone.restart();
    await drainQueue(restartedPhone);

    expect(restartedPhone.services.weather.wind.findReading(sessionId)).toEqual(MODEL_READING);
  });

  test('keeps a queued fetch while the session’s account is signed out', async () => {
    const login = await makePro(phone, server);
    const sessionId = await seedCoveredSession(phone);
    await fetchWindOffline(sessionId);
    await phone.services.account.auth.signOut({ shouldRemoveSyncedData: false });
    await drainQueue();

    await signIn(phone, login);
    await drainQueue();

    expect(weather.wind.findReading(sessionId)).toEqual(MODEL_READING);
  });

  test('retries a fetch that returned status 503', async () => {
    const sessionId = await seedCoveredSession(phone);
    server.setFault({ kind: 'unavailable', count: 1 });
    await expect(weather.windFetcher.fetchWind(sessionId, null)).rejects.toMatchObject({
      code: 'api.errors.unavailable',
    });

    await drainQueue();

    expect(weather.wind.findReading(sessionId)).toEqual(MODEL_READING);
  });

  test('keeps the sailor’s wind when a queued fetch completes', async () => {
    const sessionId = await seedCoveredSession(phone);
    await fetchWindOffline(sessionId);
    weather.wind.saveWind(sessionId, { twdDeg: 10, twsKn: 14 });

    await drainQueue();

    expect(weather.wind.listRecords(sessionId)).toMatchObject([
      { source: 'manual' },
      { source: 'marine' },
    ]);
    expect(weather.wind.findReading(sessionId)).toEqual({ twdDeg: 10, twsKn: 14 });
  });

  test('keeps a model wind that the sailor saved when a queued fetch completes', async () => {
    const sessionId = await seedCoveredSession(phone);
    const [record] = await weather.windFetcher.fetchWind(sessionId, null);
    weather.wind.saveFetchedWind(sessionId, [{ ...record, twdDeg: 10 }]);
    await fetchWindOffline(sessionId);

    await drainQueue();

    expect(weather.wind.listRecords(sessionId)).toMatchObject([{ twdDeg: 10 }]);
  });

  test('delivers a fetch that was queued before a recording to that recording', async () => {
    await fetchWindOffline(null);
    const sessionId = await startRecording(phone);

    await drainQueue();

    expect(weather.wind.findReading(sessionId)).toEqual(MODEL_READING);
  });

  test('drops the queued fetch of a deleted session', async () => {
    const sessionId = await seedCoveredSession(phone);
    await fetchWindOffline(sessionId);
    phone.services.repositories.sessions.deleteSession(sessionId, phone.clock.getTimeMs());

    await drainQueue();

    expect(weather.windFetcher.findRequest(sessionId)).toBeNull();
    expect(weather.wind.listRecords(sessionId)).toEqual([]);
  });
});

describe('marineFetcher', () => {
  test('does not repeat a request that found no coverage', async () => {
    await makePro(phone, server);
    await server.repositories.weather.deleteFieldsBefore(Infinity);
    const sessionId = await seedCoveredSession(phone);
    weather.marineFetcher.ensureRecords(sessionId);
    await drainQueue();

    weather.marineFetcher.ensureRecords(sessionId);

    expect(weather.marineFetcher.findRequest(sessionId)).toMatchObject({
      status: 'failed',
      error: { code: 'weather.errors.noMarineCoverage' },
    });
  });

  test('adds no duplicates when a second device fetches the same session', async () => {
    const login = await makePro(phone, server);
    const sessionId = await seedCoveredSession(phone);
    weather.marineFetcher.refreshRecords(sessionId);
    await drainQueue();
    await phone.services.account.sync.syncNow();
    const secondPhone = await launchTestPhone({ apiUrl: server.url });
    await signIn(secondPhone, login);

    secondPhone.services.weather.marineFetcher.refreshRecords(sessionId);
    await drainQueue(secondPhone);

    expect(secondPhone.services.repositories.marineRecords.listRecords(sessionId)).toHaveLength(2);
  });
});

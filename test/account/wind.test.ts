import { setUpTestServer } from '@test/server/setUpTestServer';
import { START_T } from '@test/support/buildTrack';
import type { TestPhone } from '@test/support/launchTestPhone';
import { seedCoveredSession, seedWeather } from '@test/support/seedWeather';

import { advanceClocks, launchProPhone, launchSignedInPhone, syncPhones } from './syncPhones';

const TYPED_WIND = { source: 'manual', twdDeg: 100 };
const MODEL_WIND = { source: 'marine', twdDeg: 270 };

const server = setUpTestServer();

let earlierPhone: TestPhone;
let laterPhone: TestPhone;
let sessionId: string;

beforeEach(async () => {
  await seedWeather(server);
  const { account, phone } = await launchProPhone(server);
  earlierPhone = phone;
  sessionId = await seedCoveredSession(phone);
  await syncPhones(phone);
  laterPhone = await launchSignedInPhone(server, account);
});

function typeWind({ services }: TestPhone, twdDeg = 100) {
  services.weather.wind.saveWind(sessionId, { twdDeg, twsKn: 8 });
}

function addWindChange({ services }: TestPhone) {
  services.weather.wind.addWindChange(sessionId, { t: START_T + 5000, twdDeg: 120, twsKn: 8 });
}

async function fetchAndSaveWind({ services: { weather } }: TestPhone) {
  weather.wind.saveFetchedWind(sessionId, await weather.windFetcher.fetchWind(sessionId, null));
}

async function completeQueuedFetch({ services }: TestPhone) {
  server.setFault({ kind: 'unavailable', count: 1 });
  await expect(services.weather.windFetcher.fetchWind(sessionId, null)).rejects.toThrow();
  await services.account.queue.waitUntilIdle();
}

describe.each(['earlier', 'later'])('when the %s of two edits syncs first', (firstToSync) => {
  test.each([
    [
      'a typed wind replaces a typed one',
      typeWind,
      (phone) => typeWind(phone, 200),
      [{ twdDeg: 200 }],
    ],
    ['a typed wind replaces a wind change', addWindChange, typeWind, [TYPED_WIND]],
    ['a saved model wind replaces a typed one', typeWind, fetchAndSaveWind, [MODEL_WIND]],
    [
      'a saved model wind keeps a later wind change',
      fetchAndSaveWind,
      addWindChange,
      [MODEL_WIND, { twdDeg: 120 }],
    ],
    [
      'a saved model wind keeps a later typed one',
      fetchAndSaveWind,
      typeWind,
      [TYPED_WIND, MODEL_WIND],
    ],
    ['a queued fetch keeps a typed wind', typeWind, completeQueuedFetch, [TYPED_WIND, MODEL_WIND]],
    [
      'a queued fetch keeps a saved model wind',
      fetchAndSaveWind,
      completeQueuedFetch,
      [{ ...MODEL_WIND, isReplacement: true }],
    ],
  ])('%s', async (_title, editEarlier, editLater, expectedRecords) => {
    const phones = [earlierPhone, laterPhone];
    await editEarlier(earlierPhone);
    advanceClocks(server, phones);
    await editLater(laterPhone);
    const [first, second] = firstToSync === 'earlier' ? phones : phones.toReversed();

    await syncPhones(first, second, first, second);

    expect(
      phones.map(({ services }) => services.weather.wind.listRecords(sessionId)),
    ).toMatchObject([expectedRecords, expectedRecords]);
  });
});

test("undoing the removal of a typed wind keeps another phone's wind change", async () => {
  const phones = [earlierPhone, laterPhone];
  const { wind } = earlierPhone.services.weather;
  typeWind(earlierPhone);
  advanceClocks(server, phones);
  addWindChange(laterPhone);
  await syncPhones(laterPhone, earlierPhone);
  const records = wind.listRecords(sessionId);
  advanceClocks(server, phones);

  wind.removeRecords(sessionId, [records[0].id]);
  wind.replaceRecords(sessionId, records);
  await syncPhones(earlierPhone, laterPhone, earlierPhone);

  expect(wind.listRecords(sessionId)).toMatchObject([TYPED_WIND, { twdDeg: 120 }]);
});

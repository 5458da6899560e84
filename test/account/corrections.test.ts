import { loadCourseInput } from '@/services/start/courseStorage';
import { setUpTestServer } from '@test/server/setUpTestServer';
import { ORIGIN, START_T } from '@test/support/buildTrack';

import { launchPhonePair, syncPhones } from './syncPhones';

const server = setUpTestServer();
const RANGE = { startT: START_T + 10_000, endT: START_T + 100_000 };

/** Makes the same correction on two phones, and returns what the first holds after they sync. */
async function correctOnBothPhones(makeCorrection) {
  const { phone, otherPhone, sessionId } = await launchPhonePair(server);
  makeCorrection(phone.services, sessionId);
  makeCorrection(otherPhone.services, sessionId);
  await syncPhones(phone, otherPhone, phone, otherPhone, phone);
  return loadCourseInput(phone.services.repositories, sessionId);
}

test('a race with a mark that two phones add is kept once', async () => {
  const input = await correctOnBothPhones(({ ports, start }, sessionId) =>
    start.races.addRace(sessionId, RANGE, {
      savedMarkCorrections: [
        { id: ports.ids.createId(), kind: 'added', t: START_T + 50_000, positions: [ORIGIN] },
      ],
    }),
  );

  expect(input).toMatchObject({
    races: [{ gunT: START_T + 10_000 }],
    markCorrections: [{ t: START_T + 50_000 }],
  });
});

test('a period that two phones exclude is kept once', async () => {
  const input = await correctOnBothPhones(({ start }, sessionId) =>
    start.periods.savePeriod(sessionId, { ...RANGE, isSailing: false }),
  );

  expect(input.periodCorrections).toMatchObject([RANGE]);
});

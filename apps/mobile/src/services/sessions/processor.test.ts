import { buildTackTrack, NORTHERLY_WIND } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { seedBoat, seedSession } from '@test/support/seedPhone';

function importWithoutProcessing(phone) {
  return phone.services.sessions.library.createSession({
    name: 'Race',
    boatId: seedBoat(phone),
    trackPoints: buildTackTrack(),
  });
}

async function readStateWhenIdle({ services }, sessionId) {
  await services.sessions.processor.waitUntilIdle();
  return services.repositories.sessions.findSession(sessionId).state;
}

test('analyses a session again when its wind changes', async () => {
  const phone = await launchTestPhone();
  const { analyses, windRecords } = phone.services.repositories;
  const sessionId = await seedSession(phone, { windRecords: NORTHERLY_WIND });

  windRecords.saveRecord({ ...windRecords.listRecords(sessionId)[0], twdDeg: 180 });
  await phone.services.sessions.processor.waitUntilIdle();

  expect(analyses.findReport(sessionId).manoeuvres.map(({ type }) => type)).toEqual(['gybe']);
});

test('completes at the next launch the processing that a kill interrupted', async () => {
  const phone = await launchTestPhone();
  const sessionId = importWithoutProcessing(phone);

  const restartedPhone = await phone.restart();

  expect(await readStateWhenIdle(restartedPhone, sessionId)).toBe('processed');
});

test('replaces at launch an analysis that another version stored', async () => {
  const phone = await launchTestPhone();
  const sessionId = await seedSession(phone, { windRecords: NORTHERLY_WIND });
  const { analyses } = phone.services.repositories;
  analyses.saveAnalysis({ ...analyses.findOverview(sessionId), analysisVersion: 0, report: {} });

  const { services } = await phone.restart();
  await services.sessions.processor.waitUntilIdle();

  expect(services.repositories.analyses.findReport(sessionId).manoeuvres).toHaveLength(1);
});

describe('when the analysis cannot be stored', () => {
  async function failProcessing() {
    const phone = await launchTestPhone();
    const sessionId = importWithoutProcessing(phone);
    phone.setDiskFull(true);
    await phone.services.sessions.processor.waitUntilIdle();
    return { phone, sessionId };
  }

  test('lists the session as failed', async () => {
    const { phone, sessionId } = await failProcessing();

    expect(phone.services.sessions.processor.store.getState().failedSessionIds).toEqual([
      sessionId,
    ]);
  });

  test('processes the session on a retry', async () => {
    const { phone, sessionId } = await failProcessing();

    phone.setDiskFull(false);
    phone.services.sessions.processor.retryFailedSessions();

    expect(await readStateWhenIdle(phone, sessionId)).toBe('processed');
  });
});

test('processes an own session before a later session of a rival', async () => {
  const phone = await launchTestPhone();
  const { databaseStore, repositories, sessions } = phone.services;
  sessions.library.createSession({
    name: 'Rival race',
    boatId: seedBoat(phone, { isRival: true }),
    trackPoints: buildTackTrack().slice(10),
  });
  importWithoutProcessing(phone);
  const queuedNames = [];
  databaseStore.subscribe(() =>
    queuedNames.push(
      ...repositories.sessions
        .listSessions()
        .filter(({ state }) => state === 'finished')
        .map(({ name }) => name),
    ),
  );

  await sessions.processor.waitUntilIdle();

  expect(queuedNames.at(-1)).toBe('Rival race');
});

import { buildTackTrack, NORTHERLY_WIND } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { seedBoat, seedSeason, seedSession } from '@test/support/seedPhone';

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

test('completes at the next launch the processing that process death interrupted', async () => {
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

test('replaces in the foreground an outdated analysis that the launch did not queue', async () => {
  const phone = await launchTestPhone();
  const sessionId = await seedSession(phone, { windRecords: NORTHERLY_WIND });
  const { analyses } = phone.services.repositories;
  phone.standIns.appState.setForeground(false);
  analyses.saveAnalysis({ ...analyses.findOverview(sessionId), analysisVersion: 0, report: {} });

  phone.standIns.appState.setForeground(true);
  await phone.services.sessions.processor.waitUntilIdle();

  expect(analyses.findReport(sessionId).manoeuvres).toHaveLength(1);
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

test('interrupts a group of overlapping sessions for a prioritized session', async () => {
  const phone = await launchTestPhone();
  const { repositories, sessions } = phone.services;
  const [oldestId] = await seedSeason(phone, 2);
  const [{ id: latestId }] = repositories.sessions.listSessions();
  await seedSession(phone, {
    name: 'Overlapping',
    trackPoints: repositories.tracks.listPoints(latestId),
    boatId: seedBoat(phone, { isRival: true }),
  });
  const listQueuedNames = () =>
    repositories.sessions
      .listSessions()
      .flatMap(({ name, state }) => (state === 'finished' ? name : []));
  repositories.analyses.invalidateOtherVersions(0);
  while (sessions.processor.store.getState().totalCount === 0) await phone.clock.yieldToUi();

  sessions.processor.prioritizeSession(oldestId);
  while (repositories.sessions.findSession(oldestId).state !== 'processed')
    await phone.clock.yieldToUi();

  expect(listQueuedNames()).toEqual(['Overlapping']);
});

test('stores the reports of only the 20 latest sessions', async () => {
  const phone = await launchTestPhone();

  const sessionIds = await seedSeason(phone, 22);

  const { analyses } = phone.services.repositories;
  expect(sessionIds.filter((id) => !analyses.findReport(id))).toEqual(sessionIds.slice(0, 2));
});

describe('with four sessions queued', () => {
  let phone;
  let sessionIds;

  const listStates = () =>
    sessionIds.map((id) => phone.services.repositories.sessions.findSession(id).state);

  const queueSessions = () => phone.services.repositories.analyses.invalidateOtherVersions(0);

  async function waitUntilProcessed(index) {
    while (listStates()[index] !== 'processed') await phone.clock.yieldToUi();
  }

  beforeEach(async () => {
    phone = await launchTestPhone();
    sessionIds = await seedSeason(phone, 4);
  });

  test('processes a prioritized session directly after the current one', async () => {
    const { processor } = phone.services.sessions;
    queueSessions();
    while (processor.store.getState().totalCount === 0) await phone.clock.yieldToUi();

    processor.prioritizeSession(sessionIds[0]);
    await waitUntilProcessed(0);

    expect(listStates()).toEqual(['processed', 'finished', 'finished', 'processed']);
  });

  test('processes only the latest session in the background', async () => {
    phone.standIns.appState.setForeground(false);
    queueSessions();

    await phone.services.sessions.processor.waitUntilIdle();

    expect(listStates()).toEqual(['finished', 'finished', 'finished', 'processed']);
  });

  test('processes the rest when the app returns to the foreground', async () => {
    phone.standIns.appState.setForeground(false);
    queueSessions();
    await phone.services.sessions.processor.waitUntilIdle();

    phone.standIns.appState.setForeground(true);
    await new Promise((resolve) => setTimeout(resolve));

    expect(listStates()).toEqual(['processed', 'processed', 'processed', 'processed']);
  });
});

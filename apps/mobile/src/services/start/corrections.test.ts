import { TWO_LAPS } from '@test/support/buildRace';
import { buildTrack, START_T } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { seedSession } from '@test/support/seedPhone';
import { buildLineEnds } from '@test/support/startLine';

import { loadCourseInput } from './courseStorage';

const LINE = { ...buildLineEnds(), isDownwindStart: false };

function buildRange(startS: number, endS: number) {
  return { startT: START_T + startS * 1000, endT: START_T + endS * 1000 };
}

async function seedTwoLaps() {
  const phone = await launchTestPhone();
  const { repositories, sessions, start } = phone.services;
  const sessionId = await seedSession(phone, { trackPoints: buildTrack(TWO_LAPS) });
  return {
    ...start,
    sessionId,
    loadInput: () => loadCourseInput(repositories, sessionId),
    async loadReport() {
      await sessions.processor.waitUntilIdle();
      return repositories.analyses.findReport(sessionId);
    },
  };
}

test('rejects a race that overlaps a recorded one', async () => {
  const { races, sessionId } = await seedTwoLaps();
  races.addRace(sessionId, buildRange(0, 500));

  expect(() => races.addRace(sessionId, buildRange(400, 900))).toThrow('overlaps race');
});

test('a placed line reaches the report', async () => {
  const { races, sessionId, loadReport } = await seedTwoLaps();

  races.addRace(sessionId, buildRange(0, 1000), { line: LINE });

  expect((await loadReport()).races).toMatchObject([{ line: LINE }]);
});

test('a removed line is not kept with the session', async () => {
  const { races, sessionId, loadInput } = await seedTwoLaps();
  races.addRace(sessionId, buildRange(0, 500), { line: LINE });

  races.updateRace(sessionId, loadInput().races[0].id, buildRange(0, 500), { line: null });

  expect(loadInput().startLines).toEqual([]);
});

test('an added mark reaches the report', async () => {
  const { races, sessionId, loadReport } = await seedTwoLaps();
  const { t, lat, lon } = buildTrack(TWO_LAPS)[400];

  races.addRace(sessionId, buildRange(0, 1000), {
    savedMarkCorrections: [{ id: 'added', kind: 'added', t, positions: [{ lat, lon }] }],
  });

  expect((await loadReport()).races[0].marks).toContainEqual(
    expect.objectContaining({ t: START_T + 400_000, correctionId: 'added' }),
  );
});

test('a removed race is not detected again', async () => {
  const { races, sessionId, loadReport } = await seedTwoLaps();
  races.addRace(sessionId, buildRange(0, 1000));

  races.removeRace(sessionId, (await loadReport()).races[0]);

  expect((await loadReport()).races).toEqual([]);
});

test('switching the middle of an excluded period to sailing keeps both ends excluded', async () => {
  const { periods, sessionId, loadReport } = await seedTwoLaps();
  periods.savePeriod(sessionId, { ...buildRange(100, 700), isSailing: false });

  periods.savePeriod(sessionId, { ...buildRange(300, 500), isSailing: true });

  expect((await loadReport()).excludedPeriods).toMatchObject([
    { startT: START_T + 100_000, endT: START_T + 299_999 },
    { startT: START_T + 500_001, endT: START_T + 700_000 },
  ]);
});

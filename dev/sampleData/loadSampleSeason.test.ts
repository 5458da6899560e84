import { loadProgress } from '@/services/debrief/progress';
import type { Services } from '@/services/launchServices';
import { launchTestPhone } from '@test/support/launchTestPhone';

import { loadSampleSeason } from './loadSampleSeason';

let services: Services;

const readProgress = () => loadProgress(services.repositories, services.boats.findActiveBoat()!.id);

beforeAll(async () => {
  ({ services } = await launchTestPhone());
  await loadSampleSeason(services);
});

test('improves in all five wind bands', () => {
  const isImproving = readProgress().bands.map(({ trend }) => trend!.endValue > trend!.startValue);

  expect(isImproving).toEqual([true, true, true, true, true]);
});

test('has two venues', () => {
  expect(readProgress().venues).toHaveLength(2);
});

test('has a rival who sailed both races of the last day', () => {
  const { fleets, sessions } = services.repositories;
  const [session] = sessions.listSessions();

  const { races } = fleets.findReport(session.id);

  expect(races.map(({ boats }) => boats.length)).toEqual([2, 2]);
});

test('has a slow direction of tacking on the last day', () => {
  const [session] = services.repositories.sessions.listSessions(
    services.boats.findActiveBoat()!.id,
  );

  const { findings } = services.repositories.analyses.findReport(session.id).review;

  expect(findings.map(({ kind }) => kind)).toEqual(['slowDirection']);
});

test('adds nothing when it is loaded again', async () => {
  await loadSampleSeason(services);

  expect(services.repositories.sessions.listSessions()).toHaveLength(25);
});

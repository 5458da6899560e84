import { resolveSelection } from './fleetSelection';

test('keeps the selected race after its gun is edited', () => {
  const boats = [
    { sessionId: 'own', legs: [] },
    { sessionId: 'rival', legs: [] },
  ];
  const races = [
    { number: 1, gunT: 0, boats },
    { number: 2, gunT: 3_615_000, boats },
  ];
  const fleet = { report: { races }, sessionIds: ['own', 'rival'], ownSessionIds: ['own'] };

  const { raceSelection } = resolveSelection(fleet, { sessionId: 'own', gunT: '3600000' });

  expect(raceSelection.race.number).toBe(2);
});

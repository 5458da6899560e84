import { launchTestPhone } from '@test/support/launchTestPhone';

test('the default sequence is 5-4-1-0 with voice and horn', async () => {
  const { sequences } = (await launchTestPhone()).services.start;

  expect(sequences.store.getState().selectedSequence).toMatchObject({
    marksMin: [5, 4, 1, 0],
    voice: true,
    horn: true,
  });
});

test('each sequence has its own sound switches', async () => {
  const { sequences } = (await launchTestPhone()).services.start;

  sequences.setSoundSwitches({ voice: false, horn: true });

  const { builtInSequences } = sequences.store.getState();
  expect(builtInSequences.map(({ voice }) => voice)).toEqual([false, true, true]);
});

test('a custom sequence and its switches survive an app restart', async () => {
  const phone = await launchTestPhone();
  const { sequences } = phone.services.start;
  sequences.saveCustomSequence({ name: 'Club', marksMin: [3, 6] }, null);
  sequences.setSoundSwitches({ voice: true, horn: false });

  const { services } = await phone.restart();

  expect(services.start.timer.store.getState().sequence).toMatchObject({
    name: 'Club',
    marksMin: [6, 3, 0],
    horn: false,
  });
});

test('a countdown keeps its marks when its sequence is deleted', async () => {
  const { repositories, start } = (await launchTestPhone()).services;
  start.sequences.saveCustomSequence({ name: 'Club', marksMin: [6, 3] }, null);
  start.timer.startTimer();

  repositories.timerSequences.deleteSequence(start.timer.store.getState().sequence.id);

  expect(start.timer.store.getState().sequence.marksMin).toEqual([6, 3, 0]);
});

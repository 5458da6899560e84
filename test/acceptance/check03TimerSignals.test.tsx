import { launchTestPhone } from '@test/support/launchTestPhone';
import { advanceClock, renderApp } from '@test/support/renderApp';
import { pressControl } from '@test/support/userActions';

/** Returns each sound that played, with the seconds that remained then. */
async function runThreeMinuteSequence() {
  const phone = await launchTestPhone();
  await renderApp(phone);
  await pressControl('Start Timer');
  await pressControl('3-2-1-0', 'radio');
  await pressControl('Start');
  const gunT = phone.clock.getTimeMs() + 180_000;

  await advanceClock(phone, 190_000);

  return phone.standIns.audio.playbacks.flatMap(({ t, soundNames }) =>
    soundNames.map((soundName) => ({ soundName, remainingS: (gunT - t) / 1000 })),
  );
}

test('check 3: 3-2-1-0 sounds the long horn at 3, 2, 1 and 0 minutes', async () => {
  const sounds = await runThreeMinuteSequence();

  const horns = sounds.filter(({ soundName }) => soundName === 'horn-long');
  expect(horns.map(({ remainingS }) => remainingS)).toEqual([180, 120, 60, 0]);
});

test('check 3: the voice counts the last 10 s', async () => {
  const sounds = await runThreeMinuteSequence();

  const counts = sounds.filter(({ soundName }) => soundName.startsWith('seconds-'));
  expect(counts.slice(-10)).toEqual(
    [10, 9, 8, 7, 6, 5, 4, 3, 2, 1].map((remainingS) => ({
      soundName: `seconds-${remainingS}`,
      remainingS,
    })),
  );
});

import { START_T } from '@test/support/buildTrack';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { playStraightTrack, startRecording } from '@test/support/recordTrack';
import { startTimer } from '@test/support/runTimer';

async function restartAndResume(phone: TestPhone) {
  const restartedPhone = await phone.restart(40_000);
  await restartedPhone.services.recording.recorder.resumeRecording();
  return restartedPhone;
}

function finishRaceAfter(phone: TestPhone, durationS: number) {
  playStraightTrack(phone, durationS);
  phone.services.start.timer.finishRace();
}

/** Returns the gun and finish of each race, in seconds since the start of the session. */
function listRaceTimesS({ services }: TestPhone, sessionId: string) {
  return services.repositories.races
    .listRecords(sessionId)
    .map(({ gunT, finishT }) => [gunT, finishT].map((t) => (t - START_T) / 1000));
}

/** The first race has its gun at 180 s and its finish at 880 s. */
async function startSecondCountdown() {
  const phone = await launchTestPhone();
  const sessionId = await startRecording(phone);
  await startTimer(phone);
  finishRaceAfter(phone, 880);
  return { phone, sessionId, timer: await startTimer(phone) };
}

test('Sync corrects the gun of a countdown that was started 8 s late', async () => {
  const { phone, sessionId, timer } = await startSecondCountdown();
  playStraightTrack(phone, 52);

  timer.syncTimer();
  finishRaceAfter(phone, 828);

  expect(listRaceTimesS(phone, sessionId)).toEqual([
    [180, 880],
    [1052, 1760],
  ]);
});

test('a general recall replaces the gun of the current race', async () => {
  const { phone, sessionId, timer } = await startSecondCountdown();
  playStraightTrack(phone, 300);

  timer.restartSequence();
  finishRaceAfter(phone, 700);

  expect(listRaceTimesS(phone, sessionId)).toEqual([
    [180, 880],
    [1360, 1880],
  ]);
});

test('the countdown after a general recall survives a process restart', async () => {
  const { phone, sessionId, timer } = await startSecondCountdown();
  playStraightTrack(phone, 300);
  timer.restartSequence();

  const restartedPhone = await restartAndResume(phone);
  finishRaceAfter(restartedPhone, 660);

  expect(listRaceTimesS(restartedPhone, sessionId)).toEqual([
    [180, 880],
    [1360, 1880],
  ]);
});

test('a race in progress survives two process restarts', async () => {
  const { phone, sessionId } = await startSecondCountdown();
  playStraightTrack(phone, 400);

  const restartedPhone = await restartAndResume(await restartAndResume(phone));
  finishRaceAfter(restartedPhone, 520);

  expect(listRaceTimesS(restartedPhone, sessionId)).toEqual([
    [180, 880],
    [1060, 1880],
  ]);
});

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

test('three races keep their times through a late start, a recall and two kills', async () => {
  let phone = await launchTestPhone();
  const sessionId = await startRecording(phone);

  // Start is pressed 8 s late, and Sync corrects it at the two-minute signal.
  const timer = await startTimer(phone);
  playStraightTrack(phone, 52);
  timer.syncTimer();
  finishRaceAfter(phone, 828);

  // A general recall, and then a kill during the new countdown.
  await startTimer(phone);
  playStraightTrack(phone, 300);
  timer.restartSequence();
  phone = await restartAndResume(phone);
  finishRaceAfter(phone, 660);

  // A kill during the race.
  await startTimer(phone);
  playStraightTrack(phone, 400);
  phone = await restartAndResume(phone);
  finishRaceAfter(phone, 560);

  const { races } = phone.services.repositories;
  const raceTimesS = races
    .listRecords(sessionId)
    .map(({ gunT, finishT }) => [gunT, finishT].map((t) => (t - START_T) / 1000));
  expect(raceTimesS).toEqual([
    [172, 880],
    [1360, 1880],
    [2060, 2880],
  ]);
});

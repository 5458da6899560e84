import { HOUR_MS } from '@luffline/core';

import { launchTestPhone } from '@test/support/launchTestPhone';
import { playStraightTrack, startRecording } from '@test/support/recordTrack';
import { buildLineEnds, getPositionFromPin, pingAt, pingLine } from '@test/support/startLine';

async function launchPhoneWithGps() {
  const phone = await launchTestPhone();
  phone.services.recording.sensors.acquireLease();
  await phone.services.recording.sensors.ensureRunning();
  return { phone, line: phone.services.start.line };
}

const matchErrorCode = (code: string) => expect.objectContaining({ code });

test('two pings make a line without a recording', async () => {
  const { phone, line } = await launchPhoneWithGps();

  pingLine(phone);

  expect(line.findLine()).toMatchObject(buildLineEnds());
});

test('a ping is confirmed by a haptic and a sound', async () => {
  const { phone } = await launchPhoneWithGps();

  pingAt(phone, 'pin', getPositionFromPin(0, 0));

  expect(phone.standIns.haptics.playedPatterns).toEqual(['success']);
  expect(phone.standIns.audio.playbacks).toMatchObject([{ soundNames: ['ping-accepted'] }]);
});

test('a rejected ping has its own haptic and sound', async () => {
  const { phone, line } = await launchPhoneWithGps();

  expect(() => line.pingEnd('pin')).toThrow(
    expect.objectContaining({ code: 'start.errors.staleFix' }),
  );

  expect(phone.standIns.haptics.playedPatterns).toEqual(['error']);
  expect(phone.standIns.audio.playbacks).toMatchObject([{ soundNames: ['ping-rejected'] }]);
});

test('rejects a ping on a fix that is 4 s old', async () => {
  const { phone, line } = await launchPhoneWithGps();
  playStraightTrack(phone, 1);
  phone.clock.advanceBy(4000);

  expect(() => line.pingEnd('pin')).toThrow(matchErrorCode('start.errors.staleFix'));
});

test.each([26, 80])('rejects a ping at an accuracy of %i m', async (accuracyM) => {
  const { phone, line } = await launchPhoneWithGps();
  playStraightTrack(phone, 1, { accuracyM });

  expect(() => line.pingEnd('pin')).toThrow(matchErrorCode('start.errors.weakFix'));
});

test('rejects a ping 9 m from the other end', async () => {
  const { phone } = await launchPhoneWithGps();
  pingAt(phone, 'pin', getPositionFromPin(0, 0));

  expect(() => pingAt(phone, 'boatEnd', getPositionFromPin(9, 0))).toThrow(
    matchErrorCode('start.errors.endsTooClose'),
  );
});

test('the line survives an app restart', async () => {
  const { phone } = await launchPhoneWithGps();
  pingLine(phone);

  const { services } = await phone.restart(60_000);

  expect(services.start.line.findLine()).toMatchObject(buildLineEnds());
});

test("today's pin makes no line with yesterday's boat end", async () => {
  const { phone } = await launchPhoneWithGps();
  pingLine(phone);
  const nextDayPhone = await phone.restart(14 * HOUR_MS);
  await startRecording(nextDayPhone);

  pingAt(nextDayPhone, 'pin', getPositionFromPin(0, 20));

  expect(nextDayPhone.services.start.line.findLine()).toBeNull();
});

test("yesterday's downwind switch does not apply to today's line", async () => {
  const { phone, line } = await launchPhoneWithGps();
  line.setDownwindStart(true);
  const nextDayPhone = await phone.restart(14 * HOUR_MS);
  await startRecording(nextDayPhone);

  pingLine(nextDayPhone);

  expect(nextDayPhone.services.start.line.findLine()?.isDownwindStart).toBe(false);
});

test('pings work during a recording on a full disk', async () => {
  const { phone, line } = await launchPhoneWithGps();
  await startRecording(phone);
  phone.setDiskFull(true);

  pingLine(phone);

  expect(line.findLine()).toMatchObject(buildLineEnds());
});

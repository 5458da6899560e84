import { serializeGpx } from '@luffline/core';

import { buildTrack, removeVelocities } from '@test/support/buildTrack';
import { launchRecordingPhone } from '@test/support/recordTrack';

import { launchPlayback } from './launchPlayback';
import { loadFileSource } from './playbackSource';

test('plays one simulated fix a second', async () => {
  const { phone, listPoints } = await launchRecordingPhone();
  launchPlayback(phone);

  phone.clock.advanceBy(60_000);

  expect(listPoints()).toHaveLength(60);
});

test('plays a GPX file of positions with a speed and a course', async () => {
  const { phone, liveStore } = await launchRecordingPhone();
  const playback = launchPlayback(phone);
  const trackPoints = removeVelocities(buildTrack([{ durationS: 60, headingDeg: 90, speedKn: 5 }]));
  phone.standIns.files.queueFile('sail.gpx', serializeGpx({ name: 'Sail', trackPoints }));

  playback.setState({ source: await loadFileSource(await phone.standIns.files.pickFile()) });
  phone.clock.advanceBy(30_000);

  expect(liveStore.getState()).toMatchObject({
    sogKn: expect.closeTo(5, 1),
    headingDeg: expect.closeTo(90, 0),
  });
});

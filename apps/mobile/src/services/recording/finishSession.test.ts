import { START_T } from '@test/support/buildTrack';
import { launchRecordingPhone } from '@test/support/recordTrack';

/** Records each batch of fixes, given as seconds after the start, and stops. */
async function recordBatches(...batches: number[][]) {
  const { phone, recorder, sessionId, listPoints } = await launchRecordingPhone();
  const fix = { lat: 50.6, lon: -2.4, sogKn: 6, cogDeg: 45, accuracyM: 5 };
  phone.clock.advanceBy(Math.max(...batches.flat()) * 1000);
  for (const offsetsS of batches) {
    phone.standIns.location.emitFixes(
      offsetsS.map((offsetS) => ({ ...fix, t: START_T + offsetS * 1000 })),
    );
  }
  recorder.stopRecording();
  const chunks = [...phone.services.repositories.tracks.listChunks(sessionId)];
  return {
    offsetsS: listPoints().map(({ t }) => (t - START_T) / 1000),
    chunkLengths: chunks.map(({ t }) => t.length),
  };
}

const FIRST_3599_SECONDS = Array.from({ length: 3599 }, (_, index) => index + 1);

test('stores the track in chunks of 3,600 points', async () => {
  const { chunkLengths } = await recordBatches(FIRST_3599_SECONDS, [3600, 3601, 3602]);

  expect(chunkLengths).toEqual([3600, 2]);
});

test('stores a late fix in time order', async () => {
  const { offsetsS } = await recordBatches([1], [3], [2]);

  expect(offsetsS).toEqual([1, 2, 3]);
});

test('stores a late fix whose chunk had already been packed', async () => {
  const { offsetsS } = await recordBatches(FIRST_3599_SECONDS, [3601], [3600]);

  expect(offsetsS.slice(-3)).toEqual([3599, 3600, 3601]);
});

import type { WatchAction } from '@luffline/protocol';

import type { TestPhone } from './launchTestPhone';
import { flushPromises } from './recordTrack';

const LATENCY_MS = 500;

/**
 * Opens the watch app with 500 ms of latency each way and its clock 5 s ahead, and advances the
 * clock through the first round trip.
 */
export function openWatchApp({ clock, standIns: { watch } }: TestPhone) {
  watch.setConditions({ latencyMs: LATENCY_MS, clockOffsetMs: 5000 });
  watch.openApp();
  clock.advanceBy(2 * LATENCY_MS);
}

/** Issues a command on the watch, and advances the clock until its result is back. */
export async function issueWatchCommand({ clock, standIns }: TestPhone, action: WatchAction) {
  standIns.watch.issueCommand(action);
  clock.advanceBy(LATENCY_MS);
  await flushPromises();
  clock.advanceBy(LATENCY_MS);
}

export function getWatchDisplay({ standIns }: TestPhone) {
  return standIns.watch.store.getState().display;
}

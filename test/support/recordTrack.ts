import { setImmediate } from 'node:timers/promises';

import type { TrackPoint } from '@luffline/core';
import { emitTrackPoint } from '@luffline/dev/playback/emitTrackPoint';

import { buildTrack } from './buildTrack';
import { launchTestPhone, type TestPhone } from './launchTestPhone';
import { seedBoat } from './seedPhone';

/** Starts a session, on a new boat if there is none, and returns its id. */
export async function startRecording(phone: TestPhone) {
  const { boats, recording } = phone.services;
  if (!boats.findActiveBoat()) seedBoat(phone);
  await recording.recorder.startRecording();
  return recording.recorder.store.getState().sessionId as string;
}

/** Advances the clock a second for each point, and delivers it at that time as motion and a fix. */
export function playTrack({ clock, standIns }: TestPhone, trackPoints: TrackPoint[]) {
  for (const point of trackPoints) {
    clock.advanceBy(1000);
    emitTrackPoint(standIns, point);
  }
}

/** Plays `durationS` points on a course of 45° at 6 kn, with `overrides` applied to each. */
export function playStraightTrack(
  phone: TestPhone,
  durationS: number,
  overrides: Partial<TrackPoint> = {},
) {
  const trackPoints = buildTrack([{ durationS, headingDeg: 45, speedKn: 6 }]);
  playTrack(
    phone,
    trackPoints.map((point) => ({ ...point, ...overrides })),
  );
}

/** Launches a phone that has just started a session. */
export async function launchRecordingPhone() {
  const phone = await launchTestPhone();
  const sessionId = await startRecording(phone);
  const { recording, repositories } = phone.services;
  const listPoints = () => repositories.tracks.listPoints(sessionId);
  return { ...recording, phone, sessionId, listPoints };
}

/** Resolves after every promise that does not wait for a clock or the network. */
export function flushPromises() {
  return setImmediate();
}

import type { CodedError } from '../../errors/CodedError';
import { MINUTE_MS } from '../../math';
import {
  hasChannel,
  sanitizeChannelValue,
  TRACK_CHANNEL_NAMES,
  TRACK_CHANNELS,
  type TrackChannel,
} from '../../track/channels';
import { sortByTime } from '../../track/cleanTrack';
import { calculateTypicalIntervalMs, MAX_SPARSE_FIX_INTERVAL_MS } from '../../track/gaps';
import type { TrackPoint } from '../../track/types';
import { sessionDetailsSchema } from '../../trackExport/sessionDetails';
import { assertTrackCount, createImportError } from '../errors';
import type { FileContent } from '../fileContent';
import type { ImportedTrack, TrackFormat } from '../types';
import { groupBoats } from './groupBoats';
import { reconcileChannels, selectHeadingSource } from './reconcileChannels';
import { selectRacesAndLines } from './selectRacesAndLines';
import { mergeLists, renumberSegments, splitSessions } from './splitSessions';

type NormalizedTrack = Omit<ImportedTrack, 'entryName'>;
type Session = Pick<ImportedTrack, 'name' | 'points' | 'boatIndex'>;

/** A receiver without a fix writes 0, 0. That is a real position only in a track within 1° of it. */
function removePlaceholderPositions(content: FileContent): void {
  const isFarFromOrigin = ({ lat, lon }: TrackPoint): boolean =>
    Math.abs(lat) > 1 || Math.abs(lon) > 1;
  if (!content.pointLists.some(({ points }) => points.some(isFarFromOrigin))) return;
  for (const list of content.pointLists) {
    const points = list.points.filter((point) => point.lat !== 0 || point.lon !== 0);
    content.skippedCounts.noPosition += list.points.length - points.length;
    list.points = points;
  }
  content.pointLists = content.pointLists.filter(({ points }) => points.length > 0);
}

function* findSessions(content: FileContent): Generator<void, Session[]> {
  for (const { points } of content.pointLists) sortByTime(points);
  yield;
  if (content.exportedDetails) {
    const points = yield* mergeLists(content.pointLists, content);
    const name = content.exportedDetails.name ?? content.pointLists[0]?.name;
    return points.length >= 2 ? [{ name, points, boatIndex: null }] : [];
  }
  removePlaceholderPositions(content);
  yield;
  const boats = groupBoats(content.pointLists);
  const sessions: Session[] = [];
  for (const [index, lists] of boats.entries()) {
    const boatPoints = yield* mergeLists(lists, content);
    yield;
    for (const points of splitSessions(boatPoints, content)) {
      const firstList = lists.find((list) => list.points[list.points.length - 1].t >= points[0].t);
      const name = firstList?.name ?? (boats.length > 1 ? null : content.name);
      assertTrackCount(sessions.push({ name, points, boatIndex: boats.length > 1 ? index : null }));
    }
  }
  return sessions;
}

function clearOutOfRangeValues(points: TrackPoint[], channel: TrackChannel): void {
  const definition = TRACK_CHANNELS[channel];
  for (let index = 0; index < points.length; index += 1) {
    const value = points[index][channel];
    const validValue = sanitizeChannelValue(value, definition);
    if (validValue !== value) points[index][channel] = validValue;
  }
}

function* filterPresentChannels(
  channels: TrackChannel[],
  points: TrackPoint[],
): Generator<void, TrackChannel[]> {
  const presentChannels: TrackChannel[] = [];
  for (const channel of channels) {
    yield;
    if (hasChannel(points, channel)) presentChannels.push(channel);
  }
  return presentChannels;
}

function* normalizeTrack(
  session: Session,
  content: FileContent,
  format: TrackFormat,
): Generator<void, NormalizedTrack> {
  const { points } = session;
  renumberSegments(points, { shouldJoinContinuous: !content.exportedDetails });
  const loggedChannels = yield* filterPresentChannels(TRACK_CHANNEL_NAMES, points);
  for (const channel of loggedChannels) {
    yield;
    clearOutOfRangeValues(points, channel);
  }
  const details = content.exportedDetails ?? {
    ...sessionDetailsSchema.parse({}),
    ...selectRacesAndLines(points, content),
    headingSource: yield* reconcileChannels(points, content, format),
  };
  if (content.isLegacyExport) details.headingSource = yield* selectHeadingSource(points);
  // Only a relative wind adds channels that the file did not log.
  const candidateChannels = content.relativeWinds.size > 0 ? TRACK_CHANNEL_NAMES : loggedChannels;
  const channels = (yield* filterPresentChannels(candidateChannels, points)).filter(
    (channel) => channel !== 'headingDeg' || details.headingSource === 'compass',
  );
  for (const point of points) point.headingDeg ??= point.cogDeg;
  return { ...details, ...session, channels };
}

function createNoTrackError({ skippedCounts, damage }: FileContent): CodedError {
  const { noTime, noPosition } = skippedCounts;
  if (damage) return createImportError('damaged', 'The file is damaged before its second point');
  if (noTime > noPosition) {
    return createImportError('noTimes', `${noTime} records have no readable date and time`);
  }
  if (noPosition > 0) {
    return createImportError('noPositions', `${noPosition} records have no valid position`);
  }
  return createImportError('noTrack', 'The file must have at least 2 points with different times');
}

function assertFixRate(sessions: Session[], content: FileContent): void {
  const isWholeMinute = ({ t }: TrackPoint): boolean => t % MINUTE_MS === 0;
  // A spreadsheet's default date format drops the seconds.
  if (
    content.skippedCounts.repeatedTime > content.pointCount &&
    content.pointLists.every(({ points }) => points.every(isWholeMinute))
  ) {
    throw createImportError('noSeconds', 'The times have no seconds, so most of them repeat');
  }
  const isTooSparse = ({ points }: Session): boolean =>
    calculateTypicalIntervalMs(points) > MAX_SPARSE_FIX_INTERVAL_MS;
  if (sessions.length > 0 && sessions.every(isTooSparse)) {
    const maxIntervalS = MAX_SPARSE_FIX_INTERVAL_MS / 1000;
    const message = `Fixes must usually be at most ${maxIntervalS} s apart`;
    throw createImportError('tooSparse', message, { maxIntervalS });
  }
}

/** Converts `content` to one track for each boat and session. Throws if there is none. */
export function* normalizeTracks(
  content: FileContent,
  format: TrackFormat,
): Generator<void, NormalizedTrack[]> {
  const sessions = yield* findSessions(content);
  if (!content.exportedDetails) assertFixRate(sessions, content);
  if (sessions.length === 0) throw createNoTrackError(content);
  const tracks: NormalizedTrack[] = [];
  for (const session of sessions) tracks.push(yield* normalizeTrack(session, content, format));
  return tracks;
}

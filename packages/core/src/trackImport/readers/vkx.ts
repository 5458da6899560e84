import { KN_PER_SPEED_UNIT, normalizeDeg, RADIANS_PER_DEG } from '../../geometry';
import { concatenateBytes } from '../../math';
import { NMEA_VALUE_TIMEOUT_MS } from '../../nmea';
import type { LineEnds } from '../../start/types';
import { createTrackPoint } from '../../track/channels';
import type { TrackPoint } from '../../track/types';
import {
  addGun,
  addPoint,
  addStartLine,
  createPointList,
  type FileContent,
  type Reader,
} from '../fileContent';
import { convertWindAnglesIfSteadier } from './windAngles';

const KEYS = {
  fix: 0x02,
  timer: 0x04,
  lineEnd: 0x05,
  configuration: 0x08,
  wind: 0x0a,
  waterSpeed: 0x0b,
  pageEnd: 0xfe,
  pageStart: 0xff,
};
const TIMER_EVENTS = { reset: 0, start: 1, gun: 3, raceEnd: 4 };
// prettier-ignore
const PAYLOAD_BYTE_COUNTS: Record<number, number | undefined> = {
  0x01: 32, 0x02: 44, 0x03: 20, 0x04: 13, 0x05: 17, 0x06: 18, 0x07: 12, 0x08: 13, 0x0a: 16,
  0x0b: 16, 0x0c: 12, 0x0e: 16, 0x0f: 16, 0x10: 12, 0x20: 13, 0x21: 52, 0xfe: 2, 0xff: 7,
};
/** The format has no signature. Other data is unlikely to start with this many valid rows. */
const MIN_VALID_ROW_COUNT = 8;

export function hasVkxRows(bytes: Uint8Array): boolean {
  if (bytes[0] !== KEYS.pageStart && bytes[0] > KEYS.configuration) return false;
  let offset = 0;
  let rowCount = 0;
  for (; rowCount < MIN_VALID_ROW_COUNT && offset < bytes.length; rowCount += 1) {
    const payloadByteCount = PAYLOAD_BYTE_COUNTS[bytes[offset]];
    if (payloadByteCount === undefined) return false;
    offset += 1 + payloadByteCount;
  }
  return rowCount > 1;
}

/** Converts the quaternion at `offset`, which is in a true north-east-down frame. */
function readAttitude(view: DataView, offset: number, point: TrackPoint): void {
  const w = view.getFloat32(offset, true);
  const x = view.getFloat32(offset + 4, true);
  const y = view.getFloat32(offset + 8, true);
  const z = view.getFloat32(offset + 12, true);
  const yawRadians = Math.atan2(2 * (w * z + x * y), 1 - 2 * (y * y + z * z));
  point.headingDeg = normalizeDeg(yawRadians / RADIANS_PER_DEG);
  point.heelDeg = Math.atan2(2 * (w * x + y * z), 1 - 2 * (x * x + y * y)) / RADIANS_PER_DEG;
  point.pitchDeg = Math.asin(2 * (w * y - z * x)) / RADIANS_PER_DEG;
}

/** Reads a Vakaros log, whose rows are a key byte and a little-endian payload of fixed size. */
export function createVkxReader(content: FileContent): Reader<Uint8Array> {
  const list = createPointList();
  const lineEnds: Partial<LineEnds> = {};
  let pendingBytes = new Uint8Array();
  let view = new DataView(pendingBytes.buffer);
  let isSeekingPage = false;
  let isFixedToBoat = true;
  let sequenceStartT: number | null = null;
  let wind = { t: -Infinity, angleDeg: 0, speedKn: 0 };
  let waterSpeed = { t: -Infinity, speedKn: 0 };

  function readSpeedKn(offset: number): number {
    return view.getFloat32(offset, true) * KN_PER_SPEED_UNIT.mps;
  }

  function readFix(t: number, offset: number): void {
    const lat = view.getInt32(offset, true) / 1e7;
    const point = createTrackPoint(t, lat, view.getInt32(offset + 4, true) / 1e7);
    point.sogKn = readSpeedKn(offset + 8);
    point.cogDeg = normalizeDeg(view.getFloat32(offset + 12, true) / RADIANS_PER_DEG);
    if (isFixedToBoat) readAttitude(view, offset + 20, point);
    if (t - waterSpeed.t <= NMEA_VALUE_TIMEOUT_MS) point.stwKn = waterSpeed.speedKn;
    const { angleDeg, speedKn } = wind;
    const hasWind = t - wind.t <= NMEA_VALUE_TIMEOUT_MS;
    addPoint(content, list, point, hasWind ? { angleDeg, speedKn, isApparent: true } : null);
  }

  function readTimerEvent(t: number, event: number): void {
    const race = content.races.at(-1);
    if (event === TIMER_EVENTS.start) sequenceStartT = t;
    if (event === TIMER_EVENTS.gun) addGun(content, t, sequenceStartT);
    if (event === TIMER_EVENTS.gun || event === TIMER_EVENTS.reset) sequenceStartT = null;
    if (event === TIMER_EVENTS.raceEnd && race && t > race.gunT) race.finishT ??= t;
  }

  function readLineEnd(t: number, offset: number): void {
    const lat = view.getFloat32(offset + 1, true);
    const lon = view.getFloat32(offset + 5, true);
    const isCleared = lat === 0 && lon === 0;
    lineEnds[view.getUint8(offset) === 0 ? 'pin' : 'boatEnd'] = isCleared
      ? undefined
      : { lat, lon };
    const { pin, boatEnd } = lineEnds;
    if (pin && boatEnd) addStartLine(content, t, { pin, boatEnd });
  }

  function readRow(key: number, payloadOffset: number): void {
    if (key === KEYS.pageStart || key === KEYS.pageEnd) return;
    // Every other payload starts with a 64-bit time.
    const t =
      view.getUint32(payloadOffset, true) + view.getUint32(payloadOffset + 4, true) * 2 ** 32;
    const offset = payloadOffset + 8;
    if (key === KEYS.fix) readFix(t, offset);
    else if (key === KEYS.timer) readTimerEvent(t, view.getUint8(offset));
    else if (key === KEYS.lineEnd) readLineEnd(t, offset);
    else if (key === KEYS.configuration) isFixedToBoat = (view.getUint8(offset) & 1) === 1;
    else if (key === KEYS.waterSpeed) waterSpeed = { t, speedKn: readSpeedKn(offset) };
    else if (key === KEYS.wind) {
      wind = { t, angleDeg: view.getFloat32(offset, true), speedKn: readSpeedKn(offset + 4) };
    }
  }

  return {
    write(chunk) {
      const bytes = concatenateBytes([pendingBytes, chunk]);
      view = new DataView(bytes.buffer);
      let offset = 0;
      while (offset < bytes.length) {
        const key = bytes[offset];
        const payloadByteCount = PAYLOAD_BYTE_COUNTS[key];
        // An unknown row has an unknown size, so reading resumes at the next page.
        if (key === KEYS.pageEnd && bytes[offset + 3] === KEYS.pageStart) isSeekingPage = false;
        if (payloadByteCount === undefined || isSeekingPage) {
          content.damage = 'corrupt';
          isSeekingPage = true;
          offset += 1;
          continue;
        }
        if (offset + payloadByteCount >= bytes.length) break;
        readRow(key, offset + 1);
        offset += 1 + payloadByteCount;
      }
      pendingBytes = bytes.subarray(offset);
    },

    end() {
      if (pendingBytes.length > 0) content.damage ??= 'cutOff';
      // The specification does not define whether the direction is from the bow or from north.
      convertWindAnglesIfSteadier(
        content,
        (angleDeg, { headingDeg, cogDeg }) => angleDeg - (headingDeg ?? cogDeg ?? 0),
      );
    },
  };
}

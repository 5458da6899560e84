import { METRES_PER_SECOND_PER_KN, RADIANS_PER_DEG, type TrackPoint } from '@luffline/core';
import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';

const FIT_RECORD_MESSAGE = 20;
const FIT_EVENT_MESSAGE = 21;
const SEMICIRCLES_PER_DEG = 2 ** 31 / 180;

function createFitTimestamp(t: number): FitEncoderField {
  const value = FitEncoder.toFitTimestamp(new Date(t));
  return { number: 253, size: 4, baseType: FitBaseType.Uint32, value };
}

/** Writes each point's position and speed, and stops the timer at the end of each segment. */
export function encodeFit(points: TrackPoint[]): Uint8Array {
  const { Enum, Sint32, Uint16 } = FitBaseType;
  const encoder = new FitEncoder();
  points.forEach(({ t, lat, lon, sogKn, segmentIndex }, index) => {
    const speedMmps = Math.round((sogKn ?? 0) * METRES_PER_SECOND_PER_KN * 1000);
    encoder.writeMessage(FIT_RECORD_MESSAGE, [
      createFitTimestamp(t),
      { number: 0, size: 4, baseType: Sint32, value: Math.round(lat * SEMICIRCLES_PER_DEG) },
      { number: 1, size: 4, baseType: Sint32, value: Math.round(lon * SEMICIRCLES_PER_DEG) },
      { number: 6, size: 2, baseType: Uint16, value: speedMmps },
    ]);
    if (points[index + 1]?.segmentIndex === segmentIndex) return;
    const timerField = { number: 0, size: 1, baseType: Enum, value: 0 };
    const stopAllField = { number: 1, size: 1, baseType: Enum, value: 4 };
    encoder.writeMessage(FIT_EVENT_MESSAGE, [createFitTimestamp(t), timerField, stopAllField], 1);
  });
  return encoder.close();
}

/** Returns a VKX row with its key and time. The rest of the payload starts at offset 9. */
export function createVkxRow(key: number, payloadByteCount: number, t: number): Buffer {
  const row = Buffer.alloc(1 + payloadByteCount);
  row.writeUInt8(key);
  row.writeBigUInt64LE(BigInt(t), 1);
  return row;
}

function encodeVkxFix({ t, lat, lon, sogKn, cogDeg, headingDeg, heelDeg }: TrackPoint): Buffer {
  const row = createVkxRow(0x02, 44, t);
  row.writeInt32LE(Math.round(lat * 1e7), 9);
  row.writeInt32LE(Math.round(lon * 1e7), 13);
  const halfYaw = ((headingDeg ?? 0) * RADIANS_PER_DEG) / 2;
  const halfRoll = ((heelDeg ?? 0) * RADIANS_PER_DEG) / 2;
  const altitudeM = 0;
  const values = [
    (sogKn ?? 0) * METRES_PER_SECOND_PER_KN,
    (cogDeg ?? 0) * RADIANS_PER_DEG,
    altitudeM,
    Math.cos(halfYaw) * Math.cos(halfRoll),
    Math.cos(halfYaw) * Math.sin(halfRoll),
    Math.sin(halfYaw) * Math.sin(halfRoll),
    Math.sin(halfYaw) * Math.cos(halfRoll),
  ];
  values.forEach((value, index) => row.writeFloatLE(value, 17 + 4 * index));
  return row;
}

/** Writes one page that holds `points` and `otherRows` in order of time. */
export function encodeVkx(points: TrackPoint[], otherRows: Buffer[] = []): Uint8Array {
  const rows = [...otherRows, ...points.map(encodeVkxFix)].sort((first, second) =>
    Number(first.readBigUInt64LE(1) - second.readBigUInt64LE(1)),
  );
  return Buffer.concat([Buffer.of(0xff, 5, 0, 0, 0, 0, 0, 0), ...rows, Buffer.of(0xfe, 0, 0)]);
}

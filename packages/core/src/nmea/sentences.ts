import { KN_PER_SPEED_UNIT, type Position } from '../geometry';

/** What instruments send. Angles from the bow are clockwise, and easterly variation is positive. */
export type Quantity =
  | 'sogKn'
  | 'cogDeg'
  | 'trueHeadingDeg'
  | 'magneticHeadingDeg'
  | 'relayedTrueHeadingDeg'
  | 'relayedMagneticHeadingDeg'
  | 'variationDeg'
  | 'stwKn'
  | 'heelDeg'
  | 'pitchDeg'
  | 'awaDeg'
  | 'awsKn'
  | 'twaDeg'
  | 'twsKn'
  | 'twdDeg'
  | 'magneticTwdDeg';

export interface NmeaFix {
  sentenceType: 'RMC' | 'GGA' | 'GLL';
  /** Since midnight UTC. */
  timeOfDayMs: number | null;
  /** Null while the receiver has no fix. */
  position: Position | null;
}

export interface SentenceListener {
  /** `value` is null for an empty field. */
  onValue(quantity: Quantity, value: number | null): void;
  onFix(fix: NmeaFix): void;
  /** Receives epoch milliseconds from each sentence that has both a date and a time. */
  onDateTime(t: number): void;
}

/** `fields` excludes the address, so index 0 is the standard's field 1. */
type SentenceDecoder = (fields: string[], listener: SentenceListener) => void;

const KN_PER_UNIT_LETTER = new Map([
  ['N', KN_PER_SPEED_UNIT.kn],
  ['M', KN_PER_SPEED_UNIT.mps],
  ['K', KN_PER_SPEED_UNIT.kmh],
  ['S', KN_PER_SPEED_UNIT.mph],
]);
const TRANSDUCER_QUANTITIES = new Map<string, Quantity>([
  ['HEEL', 'heelDeg'],
  ['ROLL', 'heelDeg'],
  ['TRIM', 'pitchDeg'],
  ['PTCH', 'pitchDeg'],
  ['PITCH', 'pitchDeg'],
]);
/** GPS time began in 1980, so a smaller two-digit year is in the 2000s. */
const FIRST_TWO_DIGIT_YEAR = 80;

function parseField(field: string | undefined, factor = 1): number | null {
  const value = field ? Number(field) * factor : NaN;
  return Number.isFinite(value) ? value : null;
}

function parseEasterlyDeg(field: string, hemisphere: string): number | null {
  return parseField(field, hemisphere === 'W' ? -1 : 1);
}

/** Parses degrees and minutes, as `dddmm.mmm`. */
function parseCoordinateDeg(field: string, hemisphere: string): number | null {
  const value = parseField(field);
  if (value === null || !hemisphere) return null;
  const angleDeg = Math.floor(value / 100) + (value % 100) / 60;
  return hemisphere === 'S' || hemisphere === 'W' ? -angleDeg : angleDeg;
}

function parsePosition(fields: string[], startIndex: number): Position | null {
  const lat = parseCoordinateDeg(fields[startIndex], fields[startIndex + 1]);
  const lon = parseCoordinateDeg(fields[startIndex + 2], fields[startIndex + 3]);
  return lat === null || lon === null ? null : { lat, lon };
}

/** Parses `hhmmss.sss`. */
function parseTimeOfDayMs(field: string): number | null {
  const value = parseField(field);
  if (value === null || value < 0 || value >= 240_000) return null;
  const minuteCount = Math.floor(value / 10_000) * 60 + (Math.floor(value / 100) % 100);
  return Math.round((minuteCount * 60 + (value % 100)) * 1000);
}

function reportDateTime(
  [day, month, year]: string[],
  timeOfDayMs: number | null,
  { onDateTime }: SentenceListener,
): void {
  if (timeOfDayMs === null || !year || !(Number(day) >= 1 && Number(month) >= 1)) return;
  const century = Number(year) < FIRST_TWO_DIGIT_YEAR ? 2000 : 0;
  const t = Date.UTC(century + Number(year), Number(month) - 1, Number(day)) + timeOfDayMs;
  if (Number.isFinite(t)) onDateTime(t);
}

/** VWR and VWT give 0–180° with a side, and the speed in up to three units. */
function createSidedWindDecoder(angle: Quantity, speed: Quantity): SentenceDecoder {
  return (fields, { onValue }) => {
    onValue(angle, parseField(fields[0], fields[1] === 'L' ? -1 : 1));
    onValue(
      speed,
      parseField(fields[2]) ??
        parseField(fields[4], KN_PER_SPEED_UNIT.mps) ??
        parseField(fields[6], KN_PER_SPEED_UNIT.kmh),
    );
  };
}

export const SENTENCE_DECODERS: Record<string, SentenceDecoder | undefined> = {
  RMC(fields, listener) {
    const timeOfDayMs = parseTimeOfDayMs(fields[0]);
    const position = fields[1] === 'V' ? null : parsePosition(fields, 2);
    if (position) {
      const date = fields[8] ?? '';
      reportDateTime([date.slice(0, 2), date.slice(2, 4), date.slice(4)], timeOfDayMs, listener);
      listener.onValue('sogKn', parseField(fields[6]));
      listener.onValue('cogDeg', parseField(fields[7]));
      listener.onValue('variationDeg', parseEasterlyDeg(fields[9], fields[10]));
    }
    listener.onFix({ sentenceType: 'RMC', timeOfDayMs, position });
  },
  GGA(fields, { onFix }) {
    const position = fields[5] === '0' ? null : parsePosition(fields, 1);
    onFix({ sentenceType: 'GGA', timeOfDayMs: parseTimeOfDayMs(fields[0]), position });
  },
  GLL(fields, { onFix }) {
    const position = fields[5] === 'V' ? null : parsePosition(fields, 0);
    onFix({ sentenceType: 'GLL', timeOfDayMs: parseTimeOfDayMs(fields[4]), position });
  },
  ZDA(fields, listener) {
    reportDateTime(fields.slice(1), parseTimeOfDayMs(fields[0]), listener);
  },
  VTG(fields, { onValue }) {
    if (fields[8] === 'N') return;
    onValue('cogDeg', parseField(fields[0]));
    onValue('sogKn', parseField(fields[4]) ?? parseField(fields[6], KN_PER_SPEED_UNIT.kmh));
  },
  HDG(fields, { onValue }) {
    const sensorDeg = parseField(fields[0]);
    const deviationDeg = parseEasterlyDeg(fields[1], fields[2]) ?? 0;
    onValue('magneticHeadingDeg', sensorDeg === null ? null : sensorDeg + deviationDeg);
    onValue('variationDeg', parseEasterlyDeg(fields[3], fields[4]));
  },
  HDM: (fields, { onValue }) => onValue('magneticHeadingDeg', parseField(fields[0])),
  HDT: (fields, { onValue }) => onValue('trueHeadingDeg', parseField(fields[0])),
  VHW(fields, { onValue }) {
    onValue('relayedTrueHeadingDeg', parseField(fields[0]));
    onValue('relayedMagneticHeadingDeg', parseField(fields[2]));
    onValue('stwKn', parseField(fields[4]) ?? parseField(fields[6], KN_PER_SPEED_UNIT.kmh));
  },
  MWV(fields, { onValue }) {
    if (fields[4] === 'V') return;
    const isTrue = fields[1] === 'T';
    const speedKn = parseField(fields[2], KN_PER_UNIT_LETTER.get(fields[3]) ?? NaN);
    onValue(isTrue ? 'twaDeg' : 'awaDeg', parseField(fields[0]));
    onValue(isTrue ? 'twsKn' : 'awsKn', speedKn);
  },
  VWR: createSidedWindDecoder('awaDeg', 'awsKn'),
  VWT: createSidedWindDecoder('twaDeg', 'twsKn'),
  MWD(fields, { onValue }) {
    onValue('twdDeg', parseField(fields[0]));
    onValue('magneticTwdDeg', parseField(fields[2]));
    onValue('twsKn', parseField(fields[4]) ?? parseField(fields[6], KN_PER_SPEED_UNIT.mps));
  },
  XDR(fields, { onValue }) {
    for (let index = 0; index + 3 < fields.length; index += 4) {
      const quantity = TRANSDUCER_QUANTITIES.get(fields[index + 3].toUpperCase());
      if (quantity) onValue(quantity, parseField(fields[index + 1]));
    }
  },
};

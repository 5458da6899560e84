import { ImportQuestionError } from '../../errors';
import type { FileSpeedUnit, ImportAnswers } from '../../types';

/** The labels of each field, without units, spaces or punctuation. An earlier one is preferred. */
const FIELD_ALIASES = {
  time: 'utc isodatetime timestamp datetime dateandtime time gpstime localtime epoch unixtime zeit uhrzeit heure hora tijd tid ora t',
  date: 'date gpsdate localdate datum fecha day',
  lat: 'lat latitude gpslat gpslatitude positionlat breite breitengrad latitud latitudine',
  lon: 'lon lng long longitude gpslon gpslong gpslongitude positionlong länge längengrad longitud longitudine',
  latHemisphere: 'ns',
  lonHemisphere: 'ew',
  boat: 'boat boatname boatid sailnumber sailno competitor vessel yacht team sailor mmsi device deviceid trackerid name',
  sogKn: 'sog speedoverground gpsspeed groundspeed speed',
  cogDeg: 'cog courseoverground gpscourse course bearing',
  headingDeg: 'hdg heading hdt hdm compass',
  heelDeg: 'heel heelangle roll',
  pitchDeg: 'pitch trim trimforeaft',
  accuracyM: 'accuracy horizontalaccuracy gpshacc',
  stwKn: 'stw bsp speedthroughwater waterspeed boatspeed bs',
  twdDeg: 'twd winddirection winddir',
  twsKn: 'tws windspeed',
  twaDeg: 'twa truewindangle',
  awaDeg: 'awa apparentwindangle',
  awsKn: 'aws apparentwindspeed',
  windSide: 'tack windside side',
  pinLat: 'portlat',
  pinLon: 'portlon',
  boatEndLat: 'stbdlat',
  boatEndLon: 'stbdlon',
  timeToGun: 'tmtogun timetogun',
  segmentIndex: 'segmentindex',
  session: 'lufflinesession',
};

export type CsvField = keyof typeof FIELD_ALIASES;

export interface CsvColumn {
  index: number;
  label: string;
  /** The label without its unit. */
  alias: string;
  speedUnit: FileSpeedUnit | null;
  isMagnetic: boolean;
  isRadians: boolean;
  /** `+2` for the label `Time (UTC+2)`, and otherwise empty. */
  utcOffset: string;
}

export type CsvColumns = Partial<Record<CsvField, CsvColumn>>;
export type TrackColumns = CsvColumns & Record<'time' | 'lat' | 'lon', CsvColumn>;

const FIELDS_BY_ALIAS = new Map(
  Object.entries(FIELD_ALIASES).flatMap(([field, aliases]) =>
    aliases.split(' ').map((alias, rank) => [alias, { field: field as CsvField, rank }] as const),
  ),
);
const SPEED_UNITS: [FileSpeedUnit, RegExp][] = [
  ['kn', / (?:kn|kts?|knots?)(?= |$)/],
  ['kmh', / (?:km ?h|kph)(?= |$)/],
  ['mps', / (?:m ?s|mps)(?= |$)/],
  ['mph', / mph(?= |$)/],
];
const MAGNETIC = /^hdm|^mag| (?:m|mag|magnetic)(?= |$)/;
const RADIANS = / rad(?:ians)?(?= |$)/;
const UTC = /\b(?:utc|gmt)\b/;
const UTC_OFFSET = /(?:utc|gmt) ?([+-]\d[\d:]*)/i;
const QUALIFIERS =
  /^(?:utc|true|mag|magnetic) | (?:deg|degrees|dd|decimal|rad|radians|true|t|m|mag|magnetic|utc|gmt|n s|e w|wgs ?84|s|in)(?= |$)/g;

/** Returns `Speed (km/h)` as `speed km h`, and `sogKn` as `sog kn`. */
function splitWords(label: string): string {
  return label
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z0-9ä]+/g, ' ')
    .trim();
}

function getAlias(words: string, unitPattern: RegExp | string): string {
  const fullAlias = words.replaceAll(' ', '');
  if (FIELDS_BY_ALIAS.has(fullAlias)) return fullAlias;
  return words.replace(unitPattern, '').replace(QUALIFIERS, '').replaceAll(' ', '');
}

/** Sailmon follows an abbreviation with its meaning, as in `SOG - Speed over Ground`. */
function findExplainedAlias(words: string, unitPattern: RegExp | string): string | null {
  const [abbreviation, ...otherWords] = words.split(' ');
  const field = FIELDS_BY_ALIAS.get(abbreviation)?.field;
  const meaning = field && FIELDS_BY_ALIAS.get(getAlias(otherWords.join(' '), unitPattern));
  return meaning && meaning.field === field ? abbreviation : null;
}

function describeColumn(label: string, index: number): CsvColumn {
  const words = splitWords(label.replace(UTC_OFFSET, ''));
  const [speedUnit = null, unitPattern = ''] =
    SPEED_UNITS.find(([, pattern]) => pattern.test(words)) ?? [];
  const alias = findExplainedAlias(words, unitPattern) ?? getAlias(words, unitPattern);
  const isMagnetic = MAGNETIC.test(words);
  const utcOffset = UTC_OFFSET.exec(label)?.[1] ?? '';
  return { index, label, alias, speedUnit, isMagnetic, isRadians: RADIANS.test(words), utcOffset };
}

/** Returns the best column for each field that `labels` name. UTC and true north are preferred. */
export function findColumns(labels: string[]): CsvColumns {
  const columns: CsvColumns = {};
  const bestRanks = new Map<CsvField, number>();
  for (const column of labels.map(describeColumn)) {
    const match = FIELDS_BY_ALIAS.get(column.alias);
    if (!match) continue;
    const isUtc = UTC.test(splitWords(column.label));
    const rank = isUtc ? -1 : match.rank + (column.isMagnetic ? 0.5 : 0);
    if (rank >= (bestRanks.get(match.field) ?? Infinity)) continue;
    bestRanks.set(match.field, rank);
    columns[match.field] = column;
  }
  return columns;
}

/** Throws an `ImportQuestionError` for a required column that no label or answer names. */
export function requireTrackColumns(labels: string[], answers: ImportAnswers): TrackColumns {
  const columns = findColumns(labels);
  // Without a time column, a `Date` column holds both.
  const knownColumns = columns.time ? columns : { ...columns, time: columns.date, date: undefined };

  function requireColumn(field: 'time' | 'lat' | 'lon'): CsvColumn {
    const kind = `${field}Column` as const;
    const index = labels.findIndex((label) => label === answers[kind]);
    const column = index >= 0 ? describeColumn(labels[index], index) : knownColumns[field];
    if (column) return column;
    const options = [...new Set(labels)].filter(Boolean);
    throw new ImportQuestionError(
      { kind, options, example: null },
      `The header has no ${field} column`,
    );
  }

  const time = requireColumn('time');
  return { ...knownColumns, time, lat: requireColumn('lat'), lon: requireColumn('lon') };
}

/** Some files have a row of units under their labels. Returns `label` if `cell` is not a unit. */
export function appendUnit(label: string, cell: string): string {
  if (cell.trim() === '') return label;
  const labelWithUnit = `${label} (${cell.trim()})`;
  const isUnit = describeColumn(labelWithUnit, 0).alias === describeColumn(label, 0).alias;
  return isUnit && !label.endsWith(')') ? labelWithUnit : label;
}

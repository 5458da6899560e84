import { normalizeDeg, type TrackPoint } from '@luffline/core';

/** Returns the line for `body`, which is the text between `$` and the checksum. */
export function formatSentence(body: string): string {
  const checksum = [...body].reduce((sum, character) => sum ^ character.charCodeAt(0), 0);
  return `$${body}*${checksum.toString(16).toUpperCase().padStart(2, '0')}\r\n`;
}

function formatCoordinate(angleDeg: number, digitCount: number, hemispheres: string): string {
  const degrees = Math.floor(Math.abs(angleDeg));
  const packedValue = degrees * 100 + (Math.abs(angleDeg) - degrees) * 60;
  return `${packedValue.toFixed(5).padStart(digitCount + 8, '0')},${hemispheres[angleDeg < 0 ? 1 : 0]}`;
}

function formatRmc({ t, lat, lon, sogKn, cogDeg }: TrackPoint): string {
  const [year, month, day, ...time] = new Date(t).toISOString().split(/[-T:Z]/);
  const position = `${formatCoordinate(lat, 2, 'NS')},${formatCoordinate(lon, 3, 'EW')}`;
  const velocity = `${sogKn?.toFixed(2) ?? ''},${cogDeg?.toFixed(1) ?? ''}`;
  return `GPRMC,${time.join('')},A,${position},${velocity},${day}${month}${year.slice(2)},,,A`;
}

/** Returns the sentences that instruments would send for `point`, with its fix last. */
export function formatNmeaPoint(point: TrackPoint): string {
  const { headingDeg, heelDeg, pitchDeg, stwKn, twdDeg, twsKn } = point;
  const twaDeg = twdDeg === null || headingDeg === null ? null : normalizeDeg(twdDeg - headingDeg);
  return [
    headingDeg !== null && `IIHDT,${headingDeg.toFixed(1)},T`,
    stwKn !== null && `IIVHW,,T,,M,${stwKn.toFixed(2)},N,,K`,
    twaDeg !== null && `WIMWV,${twaDeg.toFixed(1)},T,${twsKn?.toFixed(1) ?? ''},N,A`,
    heelDeg !== null &&
      `IIXDR,A,${heelDeg.toFixed(1)},D,HEEL,A,${pitchDeg?.toFixed(1) ?? ''},D,TRIM`,
    formatRmc(point),
  ]
    .map((body) => (body ? formatSentence(body) : ''))
    .join('');
}

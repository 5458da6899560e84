import {
  MIN_SIDE_TEST_BOAT_COUNT,
  listTimedBoats,
  type BeatSides,
  type BoatResult,
  type FleetRace,
  type GainReference,
} from '@luffline/core';
import { enGB } from 'date-fns/locale/en-GB';
import type { TFunction } from 'i18next';

import { formatDuration, MISSING_VALUE } from './format';

/** Boat names by session id. */
export type BoatNames = Record<string, string>;

/** The ordinals of i18next need `Intl.PluralRules`, which Hermes lacks. */
export function formatRank(rank: number): string {
  return enGB.localize.ordinalNumber(rank);
}

/** Returns text such as "3. Kestrel", or only `name` without a rank. */
export function formatRankedName(rank: number | null | undefined, name: string): string {
  return rank ? `${rank}. ${name}` : name;
}

export function formatGap(gapS: number | null | undefined): string {
  return gapS === null || gapS === undefined ? MISSING_VALUE : formatDuration(gapS);
}

export function describeResult(
  { boats }: FleetRace,
  { rank, gapS }: BoatResult,
  t: TFunction,
): string {
  if (rank === null || gapS === null) return t('fleet.result.noFinish');
  if (gapS > 0) {
    return t('fleet.result.finished', {
      place: formatRank(rank),
      count: boats.length,
      gap: formatGap(gapS),
    });
  }
  const marginS = boats[1].gapS;
  if (marginS === null) return t('fleet.result.onlyFinisher');
  return marginS === 0
    ? t('fleet.result.tied')
    : t('fleet.result.won', { gap: formatGap(marginS) });
}

/** Names every boat that rounded the most marks first. Returns null if the race has no marks. */
export function describeMarksLed(
  { boats, marks }: FleetRace,
  names: BoatNames,
  t: TFunction,
): string | null {
  const count = marks.length;
  const ledCounts = boats.map(
    ({ legs }) => legs.slice(0, count).filter(({ rank }) => rank === 1).length,
  );
  const ledCount = Math.max(...ledCounts);
  if (ledCount === 0) return null;
  const leaders = boats
    .filter((_, index) => ledCounts[index] === ledCount)
    .map(({ sessionId }) => names[sessionId]);
  const values = { name: leaders.at(-1), ledCount, count };
  return leaders.length === 1
    ? t('fleet.results.marksLed', values)
    : t('fleet.results.marksShared', { ...values, names: leaders.slice(0, -1).join(', ') });
}

export function describeGainReference(
  race: FleetRace,
  reference: GainReference,
  names: BoatNames,
  t: TFunction,
): string {
  if (reference === 'median')
    return t('fleet.gains.median', { count: listTimedBoats(race).length });
  return names[(reference === 'winner' ? race.boats[0] : reference).sessionId];
}

/** A gain that rounds to 0 s is level. */
export function classifyGain(gainS: number): 'gained' | 'lost' | 'level' {
  if (Math.abs(gainS) < 0.5) return 'level';
  return gainS > 0 ? 'gained' : 'lost';
}

export function describeSides(sides: BeatSides | null, t: TFunction): string {
  if (!sides) return t('fleet.wind.together');
  const { groups, favouredSide, advantageS } = sides;
  if (favouredSide)
    return t(`fleet.wind.favoured.${favouredSide}`, { seconds: Math.round(advantageS) });
  const boatCount = groups.flatMap(({ sessionIds }) => sessionIds).length;
  return t(boatCount < MIN_SIDE_TEST_BOAT_COUNT ? 'fleet.wind.tooFewBoats' : 'fleet.wind.even');
}

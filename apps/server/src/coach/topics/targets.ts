import type { PointOfSail } from '@luffline/core';
import { formatDegrees, formatPercent } from '@luffline/protocol';

import { MISSING_DATA_TEXTS } from '../answer/missingData';
import { formatSpeed } from '../answer/quantities';
import type { Scope } from '../answer/scope';
import { joinSentences } from '../answer/sentences';

function describeTarget(type: PointOfSail, { period, units }: Scope): string {
  const { targetSpeedKn, targetTwaDeg, pctTargetVmg } = period.statistics[type];
  if (targetSpeedKn === null || targetTwaDeg === null) return '';
  const share =
    pctTargetVmg === null ? '' : `, and you made ${formatPercent(pctTargetVmg)} of that VMG`;
  return `Your polar’s ${type} target is ${formatSpeed(targetSpeedKn, units)} at ${formatDegrees(targetTwaDeg)}${share}.`;
}

export function describeTargets(types: PointOfSail[], scope: Scope): string {
  return joinSentences(types.map((type) => describeTarget(type, scope)));
}

/** Returns the polar's targets for `types`, or else names the data that a target angle requires. */
export function describeTargetAngles(types: PointOfSail[], scope: Scope): string {
  const isWindSpeedMissing = scope.period.conditions.wind?.twsKn === null;
  return (
    describeTargets(types, scope) ||
    joinSentences([
      MISSING_DATA_TEXTS.targetAngle,
      isWindSpeedMissing && MISSING_DATA_TEXTS.windSpeed,
    ])
  );
}

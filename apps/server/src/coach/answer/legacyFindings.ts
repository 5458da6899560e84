import type { CheckName, LossKind } from '@luffline/core';
import { DRILLS, formatLostDistance, type LegacyFinding } from '@luffline/protocol';

import type { Scope } from './scope';

// Release 1.0.0 sends findings in place of a debrief.

function getFindingText({
  kind,
  type = 'tack',
}: LegacyFinding): [title: string, CheckName, LossKind] {
  switch (kind) {
    case 'slowManoeuvres':
    case 'slowDirection':
    case 'slowOutliers':
      return [`Slow ${type}s`, `${type}s`, type];
    case 'sailingLow':
      return ['Sailing low upwind', 'pointing', 'slowBeat'];
    case 'pinching':
      return ['Pinching upwind', 'pointing', 'slowBeat'];
    case 'slowSide':
      return ['Being slower on one tack', 'sideSpeed', 'slowBeat'];
    case 'excessHeel':
      return ['Too much heel upwind', 'heel', 'slowBeat'];
    case 'headedTack':
      return ['Sailing the headed tack', 'shifts', 'shifts'];
    case 'overstanding':
      return ['Overstanding the windward mark', 'laylines', 'overstand'];
    case 'lateStart':
      return ['Being late at the start', 'start', 'lateStart'];
  }
}

/** Returns a paragraph for each finding, or only for that of `checkName`. */
export function describeLegacyFindings({ context }: Scope, checkName?: CheckName): string[] {
  return (context.findings ?? []).flatMap((finding) => {
    const [title, findingCheckName, lossKind] = getFindingText(finding);
    if (checkName && checkName !== findingCheckName) return [];
    // That release displays a loss in steps of 5 m.
    const loss = formatLostDistance(Math.round(finding.lostM / 5) * 5);
    return `${title} cost you about ${loss}.\nTry this: ${DRILLS[lossKind].drill}`;
  });
}

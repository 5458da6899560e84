import type { Finding } from './findings/types';

/** `shifts` needs a wind instrument, and `distance` needs a fleet. */
export const LOSS_CAUSES = [
  'start',
  'speed',
  'tacks',
  'gybes',
  'roundings',
  'overstanding',
  'shifts',
  'distance',
] as const;

export type LossCause = (typeof LOSS_CAUSES)[number];

export const FREE_LOSS_CAUSES: readonly LossCause[] = ['speed', 'tacks', 'gybes'];

/** Each kind of loss has its own drill. */
export const CAUSES_BY_LOSS_KIND = {
  lateStart: 'start',
  earlyStart: 'start',
  slowStart: 'start',
  wrongEnd: 'start',
  slowBeat: 'speed',
  slowReach: 'speed',
  slowRun: 'speed',
  stop: 'speed',
  tack: 'tacks',
  doubleTack: 'tacks',
  gybe: 'gybes',
  doubleGybe: 'gybes',
  windwardRounding: 'roundings',
  leewardRounding: 'roundings',
  wingRounding: 'roundings',
  overstand: 'overstanding',
  shifts: 'shifts',
  extraDistance: 'distance',
} as const satisfies Record<string, LossCause>;

export type LossKind = keyof typeof CAUSES_BY_LOSS_KIND;

export const CHECK_NAMES = [
  'start',
  'tacks',
  'gybes',
  'roundings',
  'laylines',
  'shifts',
  'pointing',
  'sideSpeed',
  'heel',
] as const;

export type CheckName = (typeof CHECK_NAMES)[number];

const CHECK_NAMES_BY_FINDING_KIND = {
  sailingLow: 'pointing',
  pinching: 'pointing',
  slowSide: 'sideSpeed',
  headedTack: 'shifts',
  excessHeel: 'heel',
} as const;

/** Returns the check that produces `finding`. */
export function getCheckName(finding: Finding): CheckName {
  return 'type' in finding ? `${finding.type}s` : CHECK_NAMES_BY_FINDING_KIND[finding.kind];
}

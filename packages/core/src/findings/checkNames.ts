import { CHECK_NAMES, type CheckName, type Finding } from './types';

const CHECK_NAMES_BY_KIND = {
  sailingLow: 'pointing',
  pinching: 'pointing',
  slowSide: 'sideSpeed',
  headedTack: 'shifts',
  overstanding: 'laylines',
  lateStart: 'start',
  excessHeel: 'heel',
} as const;

/** Returns the check that produces `finding`. */
export function getCheckName(finding: Finding): CheckName {
  if ('type' in finding) return finding.type === 'tack' ? 'tacks' : 'gybes';
  return CHECK_NAMES_BY_KIND[finding.kind];
}

/** Returns the checks that ran and produced none of `findings`. */
export function listPassedChecks(findings: Finding[], skippedChecks: CheckName[]): CheckName[] {
  const otherChecks = [...skippedChecks, ...findings.map(getCheckName)];
  return CHECK_NAMES.filter((checkName) => !otherChecks.includes(checkName));
}

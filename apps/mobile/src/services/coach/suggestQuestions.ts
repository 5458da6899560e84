import { findMaxBy, rankManoeuvres, type Debrief, type SessionReport } from '@luffline/core';
import { formatLegLabel } from '@luffline/protocol';
import type { TFunction } from 'i18next';

/** Returns questions that the coach can answer for `report`, the most useful first. */
export function suggestQuestions(report: SessionReport, debrief: Debrief, t: TFunction): string[] {
  const [largestCauseQuestion, ...otherCauseQuestions] = debrief.losses.map(({ cause }) =>
    t(`coach.suggestions.causes.${cause}`),
  );
  const largestLossLeg =
    debrief.legs.length > 1 ? findMaxBy(debrief.legs, ({ lostS }) => lostS) : null;
  return [
    debrief.reference.kind === 'fleet' && t('coach.suggestions.questions.fleet'),
    largestCauseQuestion,
    largestLossLeg && t('coach.suggestions.questions.leg', { leg: formatLegLabel(largestLossLeg) }),
    report.races.length > 1 && t('coach.suggestions.questions.races'),
    rankManoeuvres(report.manoeuvres, 'tack').length > 1 &&
      t('coach.suggestions.questions.worstTack'),
    debrief.strengths.length > 0 && t('coach.suggestions.questions.strengths'),
    report.legs.length > 1 && t('coach.suggestions.questions.bestLeg'),
    debrief.practice && t('coach.suggestions.questions.practice'),
    ...otherCauseQuestions,
    t('coach.suggestions.questions.speed'),
    t('coach.suggestions.questions.distance'),
  ].filter((question) => typeof question === 'string');
}

import { getCheckName, listOtherFindings, listOtherObservations } from '@luffline/core';
import {
  describeFinding,
  describeObservation,
  describeOwnTrackLosses,
  describePractice,
  describeStrength,
} from '@luffline/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ProGate } from '@/components/ProGate';
import { useAction } from '@/hooks/useAction';
import { useDebrief } from '@/hooks/useDebrief';
import { useMarineRequest } from '@/hooks/useMarineRequest';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';
import { openRaces } from '@/screens/navigation';
import { shareDebriefPdf } from '@/services/debrief/shareDebriefPdf';

import type { SummaryTabProps } from '../../types';
import { WindEmptyState } from '../WindEmptyState';
import { LegLossesCard } from './LegLossesCard';
import { LossesCard } from './LossesCard';
import { DebriefTextCard } from './DebriefTextCard';
import { SkippedChecks } from './SkippedChecks';

/** The modelled current can explain a finding about pointing. */
function CurrentRequest({ sessionId }: { sessionId: string }): null {
  useMarineRequest(sessionId);
  return null;
}

export function DebriefTab(tabProps: SummaryTabProps): ReactElement {
  const { session, report, race } = tabProps;
  const { t } = useTranslation();
  const services = useServices();
  const units = useUnits();
  const { debrief, events } = useDebrief(session.id, report);
  const shareAction = useAction(() =>
    shareDebriefPdf(services, {
      session,
      raceNumber: race?.number ?? null,
      report,
      debrief,
      units,
    }),
  );
  if (!report.wind) return <WindEmptyState {...tabProps} />;

  const { displayUnits } = units;
  const { losses, legs, practice, findings, strengths } = debrief;
  const observations = listOtherObservations(debrief).map((observation) => ({
    isWarning: observation.kind === 'missedLine',
    evidence: describeObservation(observation, displayUnits),
  }));

  return (
    <>
      {observations
        .filter(({ isWarning }) => isWarning)
        .map(({ evidence }) => (
          <Banner key={evidence} tone="warning" message={evidence} />
        ))}
      {legs.length > 0 ? (
        <LossesCard {...tabProps} debrief={debrief} events={events} />
      ) : (
        <EmptyState
          icon="stopwatch-outline"
          title={t('debrief.empty.title')}
          message={t('debrief.empty.message')}
        />
      )}
      {losses.length > 0 && report.races.length === 0 && (
        <Banner tone="info" message={t('debrief.noRace.message')}>
          <Button
            variant="secondary"
            label={t('debrief.noRace.action')}
            onPress={() => openRaces(session.id)}
          />
        </Banner>
      )}
      <DebriefTextCard
        icon="stopwatch-outline"
        title={t('debrief.losses.ownTrackTitle')}
        entries={describeOwnTrackLosses(debrief).map((evidence) => ({ evidence }))}
      />
      <DebriefTextCard
        icon="barbell-outline"
        title={t('debrief.practice')}
        entries={practice ? [describePractice(practice, displayUnits)] : []}
      />
      <DebriefTextCard
        icon="thumbs-up-outline"
        title={t('debrief.strengths')}
        entries={strengths.map((strength) => ({
          evidence: describeStrength(strength, displayUnits),
        }))}
      />
      {legs.length > 1 && <LegLossesCard legs={legs} />}
      <DebriefTextCard
        icon="repeat-outline"
        title={t('debrief.findings')}
        entries={listOtherFindings(debrief).map((finding) =>
          describeFinding(finding, displayUnits),
        )}
      />
      <DebriefTextCard
        icon="water-outline"
        title={t('debrief.observations')}
        entries={observations.filter(({ isWarning }) => !isWarning)}
      />
      {findings.map(getCheckName).includes('pointing') && <CurrentRequest sessionId={session.id} />}
      <ProGate feature="debrief" />
      {legs.length > 0 && (
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('debrief.pdf.share')}
          isPending={shareAction.isPending}
          onPress={shareAction.run}
        />
      )}
      <SkippedChecks checkNames={debrief.skippedChecks} />
    </>
  );
}

import { selectRaceReport } from '@luffline/core';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { SCREEN_CONTENT_STYLE } from '@/components/Screen';
import type { Session } from '@/database/schema';
import { useServices } from '@/hooks/useServices';
import { useHasAnalysisFailed, useSessionReport } from '@/hooks/useSessionAnalysis';

import { FleetButton } from '../fleet/FleetButton';
import { NotesCard } from '../notes/NotesCard';
import { OverviewCard } from './OverviewCard';
import { ReportList } from './ReportList';
import { SessionHeading } from './SessionHeading';
import { SUMMARY_TABS } from './SummaryTabBar';
import { WindPrompt } from './WindPrompt';

export function AnalysisFailureBanner(): ReactElement {
  const { t } = useTranslation();
  const { processor } = useServices().sessions;
  return (
    <Banner
      tone="error"
      title={t('summary.status.failed.title')}
      message={t('summary.status.failed.message')}
    >
      <Button label={t('common.retry')} onPress={processor.retryFailedSessions} />
    </Banner>
  );
}

/** The body of a finished session's summary. The route's parameters hold what is selected. */
export function SummaryContent({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string; raceId?: string; legIndex?: string }>();
  const hasFailed = useHasAnalysisFailed(session.id);
  const sessionReport = useSessionReport(session);
  const races = sessionReport?.races ?? null;
  const race = races?.find(({ id }) => id === params.raceId) ?? null;
  const report = useMemo(
    () => sessionReport && selectRaceReport(sessionReport, params.raceId),
    [sessionReport, params.raceId],
  );

  const heading = (
    <>
      <SessionHeading session={session} race={race} races={races} />
      {hasFailed && <AnalysisFailureBanner />}
    </>
  );

  if (report === null || report.vertices.length < 2) {
    return (
      <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
        {heading}
        {report === null && !hasFailed && <LoadingState message={t('summary.status.analysing')} />}
        {report !== null && (
          <EmptyState
            icon="map-outline"
            title={t('summary.status.empty.title')}
            message={t('summary.status.empty.message')}
          />
        )}
      </ScrollView>
    );
  }

  const tab = SUMMARY_TABS.find(({ key }) => key === params.tab) ?? SUMMARY_TABS[0];
  const selectedLeg = report.legs.find(({ index }) => String(index) === params.legIndex) ?? null;
  const tabProps = { session, report, race };
  const isProcessed = session.state === 'processed';

  const windPrompt = isProcessed && <WindPrompt session={session} report={report} />;

  return (
    <ReportList {...tabProps} tab={tab} selectedLeg={selectedLeg} heading={heading}>
      {/* Without a wind there is no debrief, so the prompt replaces its headline. */}
      {!report.wind && windPrompt}
      <OverviewCard {...tabProps} selectedLeg={selectedLeg} />
      <FleetButton sessionId={session.id} gunT={race?.gunT} />
      {report.wind && windPrompt}
      {!isProcessed && !hasFailed && (
        <Banner tone="info" message={t('summary.status.reanalysing')} />
      )}
      <NotesCard sessionId={session.id} />
    </ReportList>
  );
}

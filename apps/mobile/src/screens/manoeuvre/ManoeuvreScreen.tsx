import {
  findNearestByTime,
  rankManoeuvres,
  sliceAround,
  sliceByTime,
  type Leg,
  type Manoeuvre,
} from '@luffline/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/LoadingState';
import { NotFound } from '@/components/NotFound';
import { Screen } from '@/components/Screen';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import type { Session } from '@/database/schema';
import { useRaces } from '@/hooks/useRaces';
import { useFinishedSession } from '@/hooks/useSession';
import { useSessionAnalysis, useSessionReport } from '@/hooks/useSessionAnalysis';
import { formatTime, joinDetails } from '@/i18n/format';
import { formatLegNameAt } from '@/i18n/formatLeg';
import { formatManoeuvreName, getRacingNumber } from '@/i18n/formatManoeuvre';

import { ManoeuvreDetails } from './ManoeuvreDetails';

interface ManoeuvreStepperProps {
  manoeuvres: Manoeuvre[];
  index: number;
  legs: Leg[];
}

function ManoeuvreStepper({ manoeuvres, index, legs }: ManoeuvreStepperProps): ReactElement {
  const { t } = useTranslation();
  const timeMs = manoeuvres[index].t;
  return (
    <Stepper
      index={index}
      itemCount={manoeuvres.length}
      previousLabel={t('summary.manoeuvre.previous')}
      nextLabel={t('summary.manoeuvre.next')}
      onChange={(nextIndex) => router.setParams({ t: String(manoeuvres[nextIndex].t) })}
    >
      <Text variant="strong">
        {t('summary.manoeuvre.position', { number: index + 1, total: manoeuvres.length })}
      </Text>
      <Text variant="caption" color="secondaryText">
        {joinDetails([formatLegNameAt(legs, timeMs, t), formatTime(timeMs, 'preciseTime')])}
      </Text>
    </Stepper>
  );
}

interface SessionManoeuvreProps {
  session: Session;
  manoeuvreT: number;
  /** Limits Previous, Next and the best turn to one race. */
  raceId?: string;
}

/** A wind edit changes a manoeuvre's `t`, so a link may differ from it by this much. */
const MAX_TIME_ERROR_S = 15;

function SessionManoeuvre({ session, manoeuvreT, raceId }: SessionManoeuvreProps): ReactElement {
  const { t } = useTranslation();
  const analysis = useSessionAnalysis(session);
  // The stored report shows the metrics immediately, while the track is read for the trace.
  const storedReport = useSessionReport(session);
  const report = analysis?.report ?? storedReport;
  const race = useRaces(session)?.find(({ id }) => id === raceId);
  if (!report) {
    return (
      <Screen title={session.name}>
        <LoadingState message={t('summary.status.analysing')} />
      </Screen>
    );
  }

  const manoeuvres = race ? sliceByTime(report.manoeuvres, race.timeRange) : report.manoeuvres;
  const candidates = sliceAround(manoeuvres, manoeuvreT, -MAX_TIME_ERROR_S, MAX_TIME_ERROR_S);
  const manoeuvre = findNearestByTime(candidates, manoeuvreT);
  if (!manoeuvre) return <NotFound />;
  const rankedManoeuvres = rankManoeuvres(manoeuvres, manoeuvre.type);

  return (
    <Screen
      title={formatManoeuvreName(manoeuvre, t, getRacingNumber(manoeuvre, manoeuvres))}
      footer={
        <ManoeuvreStepper
          manoeuvres={manoeuvres}
          index={manoeuvres.indexOf(manoeuvre)}
          legs={report.legs}
        />
      }
    >
      <ManoeuvreDetails
        manoeuvre={manoeuvre}
        bestManoeuvre={rankedManoeuvres.length > 1 ? rankedManoeuvres[0] : null}
        samples={analysis?.samples ?? null}
      />
    </Screen>
  );
}

export function ManoeuvreScreen(): ReactElement {
  const params = useLocalSearchParams<{ sessionId: string; t: string; raceId?: string }>();
  const session = useFinishedSession(params.sessionId);
  if (!session) return <NotFound />;
  return (
    <SessionManoeuvre session={session} manoeuvreT={Number(params.t)} raceId={params.raceId} />
  );
}

import {
  calculateLegGains,
  GAIN_CAUSES,
  listTimedBoats,
  sumGains,
  type FleetLeg,
  type GainCause,
  type LegGain,
} from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useUnits } from '@/hooks/useUnits';
import { formatNumber, formatSignedNumber, joinDetails } from '@/i18n/format';
import { classifyGain, describeGainReference } from '@/i18n/formatFleet';
import { formatLegName } from '@/i18n/formatLeg';

import { openFleetReplay } from '../fleetNavigation';
import { TrackProgress } from '../TrackProgress';
import { FleetGainsCard } from './FleetGainsCard';
import { GainBar } from './GainBar';
import { LeadChart } from './LeadChart';
import { DebriefButton } from './RaceButtons';
import type { RaceTabProps } from './raceTab';
import { ReferenceSelector } from './ReferenceSelector';

const NO_BREAK_SPACE = '\u00A0';

export function GainsTab(props: RaceTabProps): ReactElement {
  const {
    fleet: { names },
    race,
    subject,
    reference,
    params,
    trackLoad,
  } = props;
  const { t } = useTranslation();
  const units = useUnits();
  const gains = calculateLegGains(race, subject.sessionId, reference);
  const total = sumGains(gains);
  const barsS = [...gains.map(({ gainS }) => gainS), ...Object.values(total.gainsByCauseS)];
  const maxS = Math.max(1, ...barsS.map(Math.abs));

  function formatCause(cause: GainCause, gainS: number): string {
    const isExtraDistance = cause === 'distance' && classifyGain(gainS) === 'lost';
    return t(isExtraDistance ? 'fleet.gains.extraDistance' : `fleet.gains.causes.${cause}`);
  }

  /** Lists the largest cause first. */
  function describeCauses({ gainsByCauseS }: LegGain, { name: { kind } }: FleetLeg): string {
    const causes = GAIN_CAUSES.filter(
      (cause) => classifyGain(gainsByCauseS[cause]) !== 'level',
    ).sort((first, second) => Math.abs(gainsByCauseS[second]) - Math.abs(gainsByCauseS[first]));
    return joinDetails(
      causes.map((cause) => {
        const gainS = gainsByCauseS[cause];
        const name =
          cause === 'manoeuvres' ? t(`fleet.gains.manoeuvres.${kind}`) : formatCause(cause, gainS);
        const text = `${name} ${units.appendSymbol(formatSignedNumber(gainS), 'seconds')}`;
        return text.replace(/ /g, NO_BREAK_SPACE);
      }),
    );
  }

  const hasMedian = listTimedBoats(race).length > 2;
  const selector = hasMedian && <ReferenceSelector {...props} />;
  if (gains.length === 0) {
    return (
      <Card>
        {selector}
        <Text>{t('fleet.gains.none')}</Text>
      </Card>
    );
  }

  return (
    <>
      <Card>
        <Text variant="section">
          {t(`fleet.gains.${classifyGain(total.gainS)}`, {
            name: names[subject.sessionId],
            seconds: formatNumber(Math.abs(total.gainS)),
            reference: describeGainReference(race, reference, names, t),
          })}
        </Text>
        {gains.length < race.legs.length && (
          <Text color="secondaryText">
            {t('fleet.gains.partial', { count: gains.length, totalCount: race.legs.length })}
          </Text>
        )}
        {selector}
      </Card>
      <Card variant="flush" icon="podium-outline" title={t('fleet.gains.byCause')}>
        {GAIN_CAUSES.map((cause) => (
          <GainBar
            key={cause}
            name={t(`fleet.gains.causes.${cause}`)}
            gainS={total.gainsByCauseS[cause]}
            maxS={maxS}
          />
        ))}
      </Card>
      <Card variant="list" icon="git-commit-outline" title={t('fleet.gains.byLeg')}>
        {gains.map((gain, index) => (
          <GainBar
            key={index}
            name={formatLegName(race.legs[index], t)}
            detail={describeCauses(gain, race.legs[index])}
            gainS={gain.gainS}
            maxS={maxS}
            onPress={() => openFleetReplay(params, subject.legs[index].startT)}
          />
        ))}
      </Card>
      <Text variant="caption" color="secondaryText">
        {reference === 'median' && `${t('fleet.gains.medianNote')} `}
        {t('fleet.gains.footnote')}
      </Text>
      <DebriefButton race={race} subject={subject} />
      <Card icon="trending-up-outline" title={t('fleet.gains.lead.title')}>
        {trackLoad.tracks ? (
          <LeadChart {...props} tracks={trackLoad.tracks} />
        ) : (
          <TrackProgress trackLoad={trackLoad} />
        )}
      </Card>
      {hasMedian && <FleetGainsCard {...props} />}
    </>
  );
}

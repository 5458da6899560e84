import { createLeadSeries, type FleetTrack } from '@luffline/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '@/components/charts/LineChart';
import type { ChartData } from '@/components/charts/types';
import { describeGainReference } from '@/i18n/formatFleet';
import { useTheme } from '@/theme';

import type { RaceTabProps } from './raceTab';

/** The subject's lead on the reference over time, so a rising line is a gain. */
export function LeadChart({
  fleet: { names },
  race,
  subject,
  reference,
  rival,
  tracks,
}: RaceTabProps & { tracks: FleetTrack[] }): ReactElement {
  const { t } = useTranslation();
  const { colors, boatColors } = useTheme();
  const name = names[subject.sessionId];
  const rivalId = reference === 'median' ? null : rival.sessionId;

  const data = useMemo((): ChartData => {
    const label = t('fleet.gains.lead.axis', { name });
    const leads = createLeadSeries(race, tracks, subject.sessionId, rivalId);
    return {
      series: [
        {
          label,
          color: boatColors[0],
          points: leads.map((lead) => ({ x: lead.t, y: lead.leadM })),
        },
      ],
      xAxis: 'time',
      yAxis: { label, unit: 'metres' },
      referenceLines: [{ axis: 'y', value: 0 }],
      markers: subject.legs
        .slice(0, race.marks.length)
        .map(({ endT }) => ({ x: endT, label: t('fleet.gains.lead.mark'), color: colors.text })),
    };
  }, [race, tracks, subject, rivalId, name, colors, boatColors, t]);

  return (
    <LineChart
      {...data}
      height={140}
      description={t('fleet.gains.lead.description', {
        name,
        reference: describeGainReference(race, reference, names, t),
      })}
    />
  );
}

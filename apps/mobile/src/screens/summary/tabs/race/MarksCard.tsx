import type { RaceReport } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { DataTable } from '@/components/table/DataTable';
import { useUnits } from '@/hooks/useUnits';
import { formatNumber, formatTime } from '@/i18n/format';
import { formatLegName } from '@/i18n/formatLeg';
import { openRaceEditor } from '@/screens/navigation';

export function MarksCard({
  sessionId,
  race,
}: {
  sessionId: string;
  race: RaceReport;
}): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();

  const rows = race.marks.map(({ number, rounding, t: roundingT }) => {
    const leg = race.legs.findLast(({ startT }) => startT < roundingT);
    return {
      key: number,
      label: t('races.marks.name', { number }),
      detail: leg
        ? t('races.marks.afterLeg', { leg: formatLegName(leg, t) })
        : formatTime(roundingT, 'time'),
      values: [
        units.formatValue(rounding?.entrySpeedKn, 'speed'),
        units.formatValue(rounding?.exitSpeedKn, 'speed'),
        formatNumber(rounding?.lostM),
      ],
    };
  });

  return (
    <Card
      variant="list"
      icon="location-outline"
      title={t('races.marks.title', { number: race.number })}
    >
      {rows.length > 0 && (
        <DataTable
          columns={[
            { label: t('races.marks.entry'), unit: 'speed' },
            { label: t('races.marks.exit'), unit: 'speed' },
            { label: t('summary.columns.lost'), unit: 'metres' },
          ]}
          rows={rows}
          footnote={t('races.marks.footnote')}
        />
      )}
      <ListRow
        icon="create-outline"
        title={t('races.marks.edit')}
        subtitle={rows.length === 0 ? t('races.marks.none') : undefined}
        onPress={() => openRaceEditor(sessionId, race.id, 'marks')}
      />
    </Card>
  );
}

import { REPLAY_LEAD_IN_MS } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { DataTable } from '@/components/table/DataTable';
import { Text } from '@/components/Text';
import { useUnits } from '@/hooks/useUnits';
import { formatTime, joinDetails } from '@/i18n/format';
import { describeLeg, formatLegName } from '@/i18n/formatLeg';

import { openReplay } from '../../summaryNavigation';
import type { SummaryTabProps } from '../../types';
import { listBookmarks } from './listBookmarks';

/** The player needs the whole screen, so the tab lists the times to open it at. */
export function ReplayTab({ session, report, race }: SummaryTabProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();

  function playFrom(startT: number): void {
    openReplay(session.id, startT, race?.id);
  }

  return (
    <>
      <Card>
        <Text>{t('replay.tab.summary')}</Text>
        <Button
          icon="play-outline"
          label={
            race ? t('replay.tab.playRace', { number: race.number }) : t('replay.tab.playSession')
          }
          onPress={() => playFrom(report.vertices[0].t)}
        />
      </Card>
      <Card variant="list" icon="bookmark-outline" title={t('replay.tab.moments')}>
        {listBookmarks(report, units, t).map((bookmark) => (
          <ListRow
            key={bookmark.title}
            icon={bookmark.icon}
            title={bookmark.title}
            subtitle={joinDetails([formatTime(bookmark.t, 'time'), bookmark.detail])}
            onPress={() => playFrom(bookmark.t - REPLAY_LEAD_IN_MS)}
          />
        ))}
      </Card>
      {report.legs.length > 1 && (
        <Card variant="flush" icon="git-commit-outline" title={t('replay.tab.legs')}>
          <DataTable
            columns={[{ label: t('replay.tab.start') }]}
            rows={report.legs.map((leg) => ({
              key: leg.index,
              label: formatLegName(leg, t),
              detail: describeLeg(leg, report.legs, t),
              values: [formatTime(leg.startT, 'time')],
              onPress: () => playFrom(leg.startT),
            }))}
          />
        </Card>
      )}
    </>
  );
}

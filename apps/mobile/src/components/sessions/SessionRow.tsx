import type { SessionWind } from '@luffline/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/database/schema';
import { useBoat } from '@/hooks/useBoats';
import { useQuery } from '@/hooks/useQuery';
import { formatBearing, formatNumber, formatTime, joinDetails } from '@/i18n/format';

import { ListRow } from '../ListRow';
import { TrackThumbnail } from './TrackThumbnail';

interface SessionRowProps {
  session: Session;
  onPress?(): void;
}

function describeWind({ twdDeg, twsKn, source }: SessionWind, t: TFunction): string {
  const values = { twd: formatBearing(twdDeg), tws: formatNumber(twsKn) };
  if (source === 'estimated') return t('sessions.row.estimatedWind', values);
  return t(twsKn === null ? 'sessions.row.windDirection' : 'sessions.row.wind', values);
}

export function SessionRow({ session, onPress }: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const boat = useBoat(session.boatId);
  const overview = useQuery(({ analyses }) => analyses.findOverview(session.id), [session.id]);
  const metrics = overview
    ? joinDetails([
        t('sessions.row.distance', { distance: formatNumber(session.distanceNm, 1) }),
        overview.wind && describeWind(overview.wind, t),
      ])
    : t('sessions.row.analysing');

  return (
    <ListRow
      title={session.name}
      subtitle={`${joinDetails([formatTime(session.startedAt, 'date'), boat?.name])}\n${metrics}`}
      leading={<TrackThumbnail vertices={overview?.thumbnail ?? []} />}
      onPress={onPress}
    />
  );
}

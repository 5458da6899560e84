import type { SessionWind } from '@luffline/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/database/schema';
import { useBoat } from '@/hooks/useBoats';
import { useQuery } from '@/hooks/useQuery';
import { useSessionNotes } from '@/hooks/useSession';
import { useSessionUnits } from '@/hooks/useUnits';
import { formatTime, joinDetails } from '@/i18n/format';
import type { UnitFormatter } from '@/i18n/unitFormatter';
import { mergeNotes } from '@/services/sessions/notesService';

import { ListRow } from '../ListRow';
import { TrackThumbnail } from './TrackThumbnail';

interface SessionRowProps {
  session: Session;
  /** The part of the notes that a search matched. */
  excerpt?: string;
  onPress?(): void;
}

function describeWind(
  { twdDeg, twsKn, source }: SessionWind,
  t: TFunction,
  units: UnitFormatter,
): string {
  const values = { twd: units.format(twdDeg, 'bearing'), tws: units.format(twsKn, 'speed', 0) };
  if (source === 'estimated') return t('sessions.row.estimatedWind', values);
  return t(twsKn === null ? 'sessions.row.windDirection' : 'sessions.row.wind', values);
}

export function SessionRow({ session, excerpt, onPress }: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const units = useSessionUnits(session);
  const boat = useBoat(session.boatId);
  const overview = useQuery(({ analyses }) => analyses.findOverview(session.id), [session.id]);
  const { result } = mergeNotes(useSessionNotes(session.id));
  const heading = joinDetails([
    formatTime(session.startedAt, 'date'),
    boat?.name !== session.name && boat?.name,
  ]);
  const metrics = overview
    ? joinDetails([
        units.format(session.distanceNm, 'distance', 2),
        overview.wind && describeWind(overview.wind, t, units),
      ])
    : t('sessions.row.analysing');
  const lines = [heading, metrics, result && t('sessions.row.result', { result }), excerpt];

  return (
    <ListRow
      title={session.name}
      subtitle={lines.filter(Boolean).join('\n')}
      leading={<TrackThumbnail vertices={overview?.thumbnail ?? []} />}
      onPress={onPress}
    />
  );
}

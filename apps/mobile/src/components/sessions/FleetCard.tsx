import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Fleet } from '@/database/repositories/fleetRepository';
import { useIsPro } from '@/hooks/usePro';
import { formatTime } from '@/i18n/format';

import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

interface FleetCardProps {
  fleet: Fleet;
  /** The rows of the fleet's sessions in this list. */
  children: ReactElement[];
  onPress(): void;
  /** Deletes the sessions of `children`. */
  onDelete(): void;
}

/** With more rows than this, the card opens collapsed. */
const MAX_VISIBLE_ROW_COUNT = 2;

export function FleetCard({
  fleet,
  children: rows,
  onPress,
  onDelete,
}: FleetCardProps): ReactElement {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = rows.length > MAX_VISIBLE_ROW_COUNT;

  return (
    <Card variant="list">
      <ListRow
        icon={isPro ? 'people-outline' : 'lock-closed-outline'}
        title={t('fleet.name', { count: fleet.sessionIds.length })}
        subtitle={[
          formatTime(fleet.startT, 'date'),
          t(isPro ? 'fleet.summary' : 'fleet.locked'),
        ].join('\n')}
        onPress={onPress}
      />
      {isCollapsible && (
        <Button
          variant="plain"
          label={
            isExpanded ? t('fleet.hideSessions') : t('fleet.showSessions', { count: rows.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {(isExpanded || !isCollapsible) && rows}
      {isExpanded && isCollapsible && (
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('fleet.deleteSessions', { count: rows.length })}
          onPress={onDelete}
        />
      )}
    </Card>
  );
}

import { simplifyTrack } from '@luffline/core';
import type { TFunction } from 'i18next';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { TrackThumbnail } from '@/components/sessions/TrackThumbnail';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/hooks/useServices';
import { formatTime, formatTimeRange, joinDetails } from '@/i18n/format';
import { isSelectable } from '@/services/import/candidateList';
import { THUMBNAIL_VERTEX_COUNT } from '@/services/sessions/saveSessionAnalysis';
import type { BoatChoice, Duplicate, ImportCandidate } from '@/store/importStore';
import { spacing } from '@/theme';

import { openSummary } from '../navigation';

interface CandidateCardProps {
  candidate: ImportCandidate;
  boat: BoatChoice;
  onEdit(field: 'name' | 'boat'): void;
}

function describeContents({ channels, details }: ImportCandidate, t: TFunction): string {
  const channelLabels = (['position', ...channels] as const).map((name) =>
    t(`import.channels.${name}`),
  );
  const labels = new Set([
    ...channelLabels,
    details.windRecords.length > 0 && t('import.channels.twdDeg'),
    details.races.length > 0 && t('import.contents.races', { count: details.races.length }),
    details.startLines.length > 0 && t('import.contents.startLine'),
    Object.values(details.notes).some(Boolean) && t('import.contents.notes'),
  ]);
  return [...labels].filter(Boolean).join(', ');
}

function describeDuplicate({ isIdentical, name, session }: Duplicate, t: TFunction): string {
  if (session?.deletedAt) return t('import.duplicate.deleted', { name });
  return t(isIdentical ? 'import.duplicate.stored' : 'import.duplicate.sameSession', { name });
}

function DuplicateNote({ duplicate }: { duplicate: Duplicate }): ReactElement {
  const { t } = useTranslation();
  const { session } = duplicate;
  return (
    <View style={styles.note}>
      <Text>{describeDuplicate(duplicate, t)}</Text>
      {session?.deletedAt === null && (
        <Button
          variant="secondary"
          label={t('import.duplicate.open')}
          onPress={() => openSummary(session.id)}
        />
      )}
    </View>
  );
}

export function CandidateCard({ candidate, boat, onEdit }: CandidateCardProps): ReactElement {
  const { t } = useTranslation();
  const { importer } = useServices();
  const { id, name, startedAt, endedAt, outline, duplicate, isSelected } = candidate;
  const vertices = useMemo(() => simplifyTrack(outline, THUMBNAIL_VERTEX_COUNT), [outline]);
  const times = joinDetails([
    formatTime(startedAt, 'dateWithYear'),
    formatTimeRange(startedAt, endedAt),
  ]);
  const boatKind =
    `${boat.id === null ? 'new' : 'stored'}.${boat.isRival ? 'rival' : 'own'}` as const;
  const trackRow = (
    <ListRow
      leading={<TrackThumbnail vertices={vertices} />}
      title={name}
      subtitle={`${times}\n${describeContents(candidate, t)}`}
      trailing={
        isSelectable(candidate) && (
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            size="standalone"
            color="primary"
          />
        )
      }
    />
  );

  return (
    <Card variant="list">
      {isSelectable(candidate) ? (
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          onPress={() => importer.selectCandidates([id], !isSelected)}
        >
          {trackRow}
        </Touchable>
      ) : (
        trackRow
      )}
      {duplicate && <DuplicateNote duplicate={duplicate} />}
      {isSelected && !duplicate?.isIdentical && (
        <View style={styles.editRow}>
          <Touchable
            accessibilityHint={t('summary.actions.changeBoat')}
            style={styles.boat}
            onPress={() => onEdit('boat')}
          >
            <Icon name="boat-outline" color="primary" />
            <Text variant="strong" color="primary" style={styles.boatName}>
              {t(`import.boat.${boatKind}`, { name: boat.name })}
            </Text>
            <Icon name="chevron-down" color="primary" />
          </Touchable>
          <IconButton
            icon="create-outline"
            label={t('summary.actions.rename')}
            onPress={() => onEdit('name')}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.sm, padding: spacing.md },
  editRow: { flexDirection: 'row', alignItems: 'center' },
  boat: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  boatName: { flexShrink: 1 },
});

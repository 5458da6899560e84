import type { Standing } from '@luffline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useUnits } from '@/hooks/useUnits';
import { radii, spacing } from '@/theme';

import type { HighlightSelection } from './useHighlights';

export interface LeaderboardEntry {
  sessionId: string;
  name: string;
  sogKn: number | null;
  /** Undefined before the gun and without a race. */
  standing: Standing | undefined;
}

interface LeaderboardProps {
  heading: string;
  entries: LeaderboardEntry[];
  selection: HighlightSelection;
  /** Called when the whole list opens. Its rows would otherwise reorder under a finger. */
  onOpen(): void;
}

function EntryLine({
  entry: { name, sogKn, standing },
  color,
}: {
  entry: LeaderboardEntry;
  color?: string;
}): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();

  function describeGap({ status, rank, behindM }: Standing): string {
    if (status !== 'racing') return t(`fleet.replay.${status}`);
    return rank === 1
      ? t('fleet.replay.leading')
      : t('fleet.replay.behind', { distance: units.format(behindM, 'metres') });
  }

  const speed = units.format(sogKn, 'speed');
  const gap = standing && describeGap(standing);
  return (
    <View
      accessible
      aria-label={[standing?.rank, name, gap, speed].filter(Boolean).join(', ')}
      style={styles.line}
    >
      {standing && (
        <Text numberOfLines={1} variant="number" align="right" style={styles.rank}>
          {standing.status === 'retired' ? '' : standing.rank}
        </Text>
      )}
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text numberOfLines={1} variant="strong" ellipsizeMode="middle" style={styles.flexible}>
        {name}
      </Text>
      <Text numberOfLines={1} color="secondaryText" style={styles.gap}>
        {gap}
      </Text>
      <Text numberOfLines={1} variant="number" align="right" style={styles.speed}>
        {speed}
      </Text>
    </View>
  );
}

/** Shows the highlighted boats in their order. A press lists every boat, to choose among them. */
export function Leaderboard({
  heading,
  entries,
  selection,
  onOpen,
}: LeaderboardProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { highlights, maxCount, getColor, toggleBoat } = selection;
  const rows = entries
    .map((entry) => ({ entry, color: getColor(entry.sessionId) }))
    .sort(
      (first, second) =>
        (first.entry.standing?.rank ?? entries.length) -
        (second.entry.standing?.rank ?? entries.length),
    );

  function openSheet(): void {
    onOpen();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Touchable onPress={openSheet} style={styles.summary}>
        <View style={styles.line}>
          <Text
            variant="strongCaption"
            color="secondaryText"
            numberOfLines={1}
            style={styles.flexible}
          >
            {heading}
          </Text>
          <Text variant="strongCaption" color="primary">
            {t('fleet.replay.boats')}
          </Text>
          <Icon name="chevron-up" color="primary" />
        </View>
        {rows.map((row) => row.color && <EntryLine key={row.entry.sessionId} {...row} />)}
      </Touchable>
      {isSheetOpen && (
        <Sheet title={t('fleet.replay.leaderboard')} onClose={() => setIsSheetOpen(false)}>
          <Text color="secondaryText">{t('fleet.replay.hint', { count: maxCount })}</Text>
          <Card variant="list">
            {rows.map(({ entry, color }) => (
              <Touchable
                key={entry.sessionId}
                role="checkbox"
                aria-checked={color !== undefined}
                disabled={!color && highlights.length === maxCount}
                isRepeatable
                onPress={() => toggleBoat(entry.sessionId)}
                style={styles.option}
              >
                <Icon name={color ? 'checkbox' : 'square-outline'} color="primary" />
                <View style={styles.flexible}>
                  <EntryLine entry={entry} color={color} />
                </View>
              </Touchable>
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  flexible: { flex: 1 },
  rank: { minWidth: 18 },
  swatch: { width: 5, height: 14, borderRadius: radii.badge },
  gap: { fontVariant: ['tabular-nums'] },
  speed: { minWidth: 62 },
});

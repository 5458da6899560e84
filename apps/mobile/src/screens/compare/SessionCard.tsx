import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { RaceSelector } from '@/components/sessions/RaceSelector';
import { SessionRow } from '@/components/sessions/SessionRow';
import { Sheet } from '@/components/Sheet';
import type { Session } from '@/database/schema';
import { spacing } from '@/theme';

import { SessionPicker } from './SessionPicker';
import type { ComparedSession, ComparisonSide } from './useComparedSessions';

interface SessionCardProps {
  side: ComparisonSide;
  selection: ComparedSession | null;
  /** The session on the other side. */
  otherSession?: Session;
}

/** Shows one side of the comparison, and changes its session or race. */
export function SessionCard({ side, selection, otherSession }: SessionCardProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);

  function selectSession(sessionId: string): void {
    setIsPickerOpen(false);
    router.setParams({ [side]: sessionId, [`${side}RaceId`]: undefined });
  }

  function selectRace(raceId: string | null): void {
    router.setParams({ [`${side}RaceId`]: raceId ?? undefined });
  }

  return (
    <>
      <Card variant="flush" title={t(`compare.session.${side}`)}>
        {selection ? (
          <SessionRow session={selection.session} onPress={openPicker} />
        ) : (
          <ListRow icon="add-outline" title={t(`compare.choose.${side}`)} onPress={openPicker} />
        )}
        {selection?.races && selection.races.length > 0 && (
          <View style={styles.races}>
            <RaceSelector
              races={selection.races}
              raceId={selection.race?.id ?? null}
              onChange={selectRace}
            />
          </View>
        )}
      </Card>
      {isPickerOpen && (
        <Sheet
          title={t(`compare.choose.${side}`)}
          isScrollable={false}
          onClose={() => setIsPickerOpen(false)}
        >
          <SessionPicker otherSession={otherSession} onSelect={selectSession} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ races: { padding: spacing.md, paddingTop: spacing.xs } });

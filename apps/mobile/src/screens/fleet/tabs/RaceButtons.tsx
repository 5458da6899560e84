import type { FleetRace } from '@luffline/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { useRaces } from '@/hooks/useRaces';
import { useSession } from '@/hooks/useSession';
import { openRaceEditor, type RaceEditorPanel } from '@/screens/navigation';

import type { RaceSelection } from '../fleetSelection';

type RaceButtonProps = Pick<RaceSelection, 'race' | 'subject'>;

/** Returns the id that the fleet's race has in the report of `sessionId`. */
function useSessionRaceId(sessionId: string, { gunT }: FleetRace): string | undefined {
  return useRaces(useSession(sessionId))?.find((race) => race.gunT === gunT)?.id;
}

export function DebriefButton({ race, subject: { sessionId } }: RaceButtonProps): ReactElement {
  const { t } = useTranslation();
  const raceId = useSessionRaceId(sessionId, race);
  return (
    <Button
      variant="secondary"
      icon="stopwatch-outline"
      label={t('fleet.openDebrief')}
      onPress={() =>
        router.navigate({
          pathname: '/sessions/[sessionId]',
          params: { sessionId, raceId, tab: 'debrief' },
        })
      }
    />
  );
}

interface EditRaceButtonProps extends RaceButtonProps {
  label: string;
  panel: RaceEditorPanel;
}

/** Opens the subject's own race editor. The fleet takes its course from any member's edits. */
export function EditRaceButton({
  race,
  subject: { sessionId },
  label,
  panel,
}: EditRaceButtonProps): ReactElement | null {
  const raceId = useSessionRaceId(sessionId, race);
  if (!raceId) return null;
  return (
    <Button
      variant="secondary"
      label={label}
      style={styles.button}
      onPress={() => openRaceEditor(sessionId, raceId, panel)}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 0 } });

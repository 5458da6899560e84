import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { useRaces } from '@/hooks/useRaces';
import { useSession } from '@/hooks/useSession';
import { openRaceEditor, type RaceEditorPanel } from '@/screens/navigation';

import type { RaceSelection } from '../fleetSelection';

interface EditRaceButtonProps extends Pick<RaceSelection, 'race' | 'subject'> {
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
  const ownRace = useRaces(useSession(sessionId))?.find(({ gunT }) => gunT === race.gunT);
  if (!ownRace) return null;
  return (
    <Button
      variant="secondary"
      label={label}
      style={styles.button}
      onPress={() => openRaceEditor(sessionId, ownRace.id, panel)}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 0 } });

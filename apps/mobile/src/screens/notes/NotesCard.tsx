import { NOTE_FIELDS } from '@luffline/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSessionNotes } from '@/hooks/useSession';
import { mergeNotes } from '@/services/sessions/notesService';
import { spacing } from '@/theme';

import { openNotes } from '../navigation';

/** Keeps the summary's tabs close to its map. The editor shows the whole text. */
const MAX_LINE_COUNT = 3;

/** A session's result, notes and rig settings. A press opens their editor. */
export function NotesCard({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation();
  const texts = mergeNotes(useSessionNotes(sessionId));
  const filledFields = NOTE_FIELDS.filter((field) => texts[field]);

  return (
    <Card variant="flush">
      <Touchable onPress={() => openNotes(sessionId)} style={styles.row}>
        <View style={styles.fields}>
          {filledFields.length === 0 && <Text color="secondaryText">{t('notes.add')}</Text>}
          {filledFields.map((field) => (
            <View key={field}>
              <Text variant="label" color="secondaryText">
                {t(`notes.fields.${field}.label`)}
              </Text>
              <Text numberOfLines={MAX_LINE_COUNT}>{texts[field]}</Text>
            </View>
          ))}
        </View>
        <Icon name="create-outline" color="primary" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  fields: { flex: 1, gap: spacing.sm },
});

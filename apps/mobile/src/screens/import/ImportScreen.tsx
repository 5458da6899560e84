import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Grid } from '@/components/Grid';
import { IconButton } from '@/components/IconButton';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { Text } from '@/components/Text';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { useActiveBoat, useBoats } from '@/hooks/useBoats';
import { useServices } from '@/hooks/useServices';
import { assignBoats } from '@/services/import/assignBoats';
import type { ImportCandidate } from '@/store/importStore';
import { spacing } from '@/theme';

import { CandidateCard } from './CandidateCard';
import { CandidateBoatSheet, CandidateNameSheet } from './CandidateSheets';
import { FileNotice } from './FileNotice';
import { OwnBoatQuestion } from './OwnBoatQuestion';
import { ReadProgress } from './ReadProgress';
import { SelectionBar } from './SelectionBar';
import { useImportSave } from './useImportSave';
import { useTrackImport } from './useTrackImport';

/** Previews the chosen files. Leaving the screen discards them. */
export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { importer } = useServices();
  const state = useStore(
    importer.store,
    useShallow(({ readFraction, ...rest }) => rest),
  );
  const { files, candidates } = state;
  const assignedBoats = assignBoats(state, { boats: useBoats(), activeBoat: useActiveBoat(), t });
  const [edit, setEdit] = useState<{ field: 'name' | 'boat'; candidate: ImportCandidate } | null>(
    null,
  );
  const pickFiles = useTrackImport();
  const { saveAction, isSaved } = useImportSave();
  const isReading = files.some(({ outcome }) => outcome.status === 'queued');
  const questionCount = files.filter(({ outcome }) => outcome.status === 'question').length;
  const selectedCount = candidates.filter(({ isSelected }) => isSelected).length;
  const fleetKeys = new Set(candidates.flatMap(({ fleetKey }) => fleetKey ?? []));
  const closeSheet = (): void => setEdit(null);

  useEffect(() => importer.discardImport, [importer]);

  return (
    <Screen
      title={t('import.title')}
      isScrollable={false}
      headerActions={
        <IconButton icon="add-outline" label={t('import.addFiles')} onPress={pickFiles} />
      }
      footer={
        <>
          {questionCount > 0 && selectedCount > 0 && (
            <Text variant="caption" color="secondaryText" align="center">
              {t('import.unanswered', { count: questionCount })}
            </Text>
          )}
          <Grid columnCount={2}>
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={() => router.canGoBack() && router.back()}
            />
            <Button
              label={t('import.save', { count: selectedCount })}
              isDisabled={isReading || selectedCount === 0}
              isPending={saveAction.isPending || isSaved}
              onPress={saveAction.run}
            />
          </Grid>
        </>
      }
    >
      <FlatList
        data={candidates}
        extraData={assignedBoats}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={styles.header}>
            <ReadProgress files={files} />
            {files.map((file) => (
              <FileNotice key={file.id} importFile={file} />
            ))}
            {[...fleetKeys].map((fleetKey) => (
              <OwnBoatQuestion
                key={fleetKey}
                fleetKey={fleetKey}
                state={state}
                assignedBoats={assignedBoats}
              />
            ))}
            <SelectionBar candidates={candidates} />
          </View>
        }
        ListEmptyComponent={
          files.every(({ outcome }) => outcome.status === 'failed') ? (
            <EmptyState
              icon="download-outline"
              title={t('import.empty.title')}
              message={t('import.empty.message')}
            >
              <Button label={t('import.chooseFiles')} onPress={pickFiles} />
            </EmptyState>
          ) : null
        }
        renderItem={({ item: candidate }) => (
          <CandidateCard
            candidate={candidate}
            boat={assignedBoats[candidate.boatKey]}
            onEdit={(field) => setEdit({ field, candidate })}
          />
        )}
      />
      {edit?.field === 'name' && (
        <CandidateNameSheet candidate={edit.candidate} onClose={closeSheet} />
      )}
      {edit?.field === 'boat' && (
        <CandidateBoatSheet
          candidate={edit.candidate}
          boat={assignedBoats[edit.candidate.boatKey]}
          onClose={closeSheet}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={state.hasEdits && !isSaved} isComplete={false} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });

import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { WindField } from '@/components/forms/WindField';
import { Grid } from '@/components/Grid';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { useWindForm } from '@/hooks/forms/useWindForm';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';
import { useStoredWind, useUndoableWindEdit } from '@/hooks/useWind';
import {
  calculateMeanReading,
  isSailorRecord,
  type WindReading,
} from '@/services/weather/windReadings';
import type { IdentifiedWindRecord } from '@/store/presetWindStore';
import { spacing } from '@/theme';
import { formatWindReading } from '@/widgets/metrics';

import { FetchWindButton } from './FetchWindButton';
import { WindDial } from './WindDial';
import { WindLog } from './WindLog';

/** A scope's note is shown once the sailor has entered `minNoteRecordCount` records. */
const SCOPES = {
  preset: { buttonSize: 'large', minNoteRecordCount: 0 },
  recording: { buttonSize: 'large', minNoteRecordCount: 1 },
  finished: { buttonSize: 'regular', minNoteRecordCount: 2 },
} as const;

interface WindEntryProps {
  /** Null for the preset wind. */
  sessionId: string | null;
  scope: keyof typeof SCOPES;
  /** Fills the form while no wind is stored. */
  defaultReading?: WindReading | null;
  estimatedTwdDeg?: number | null;
  /** Shown below the fields. */
  children?: ReactNode;
}

export function WindEntry({
  sessionId,
  scope,
  defaultReading = null,
  estimatedTwdDeg = null,
  children,
}: WindEntryProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { wind } = useServices().weather;
  const { records, reading: storedReading } = useStoredWind(sessionId);
  const form = useWindForm(storedReading ?? defaultReading);
  const runEdit = useUndoableWindEdit(sessionId);
  const [fetchedRecords, setFetchedRecords] = useState<IdentifiedWindRecord[]>([]);
  const [isComplete, setIsComplete] = useState(false);
  const { buttonSize, minNoteRecordCount } = SCOPES[scope];
  const sailorRecordCount = records.filter(isSailorRecord).length;
  const fetchedReading = calculateMeanReading(fetchedRecords);
  // Compared as text, because the form rounds to the sailor's units. An edited wind is `manual`.
  const isFetchedWindUnchanged =
    form.reading !== null &&
    fetchedReading !== null &&
    formatWindReading(form.reading, units) === formatWindReading(fetchedReading, units);
  const isRecording = scope === 'recording';
  const estimateText = units.format(estimatedTwdDeg, 'bearing');

  function handleFetched(modelRecords: IdentifiedWindRecord[]): void {
    const reading = calculateMeanReading(modelRecords);
    if (reading) form.setReading(reading);
    setFetchedRecords(modelRecords);
  }

  const saveAction = useAction(
    form.handleSubmit((reading) => {
      const message = t('weather.entry.saved');
      if (isFetchedWindUnchanged) {
        runEdit(message, () => wind.saveFetchedWind(sessionId, fetchedRecords));
      } else if (form.isDirty || isRecording || storedReading === null) {
        runEdit(message, () => wind.saveWind(sessionId, reading));
      }
      setIsComplete(true);
    }),
  );

  return (
    <Screen
      title={t('weather.entry.title')}
      footer={<Button size={buttonSize} label={t('weather.entry.save')} onPress={saveAction.run} />}
    >
      <Card variant="form" icon="compass-outline" title={t(`weather.entry.scope.${scope}.title`)}>
        <Grid columnCount={2} gap="lg">
          <View style={styles.fields}>
            <WindField form={form} field="twd" />
            <WindField form={form} field="tws" />
          </View>
          <WindDial twdDeg={form.twdDeg} onChange={form.setDirection} />
        </Grid>
        {sailorRecordCount >= minNoteRecordCount && !isFetchedWindUnchanged && (
          <Text color="secondaryText">{t(`weather.entry.scope.${scope}.note`)}</Text>
        )}
        {children}
      </Card>
      <FetchWindButton sessionId={sessionId} size={buttonSize} onFetched={handleFetched} />
      {isFetchedWindUnchanged && (
        <Banner
          tone="success"
          title={t('weather.fetch.fetchedTitle')}
          message={t(
            sailorRecordCount > 0 && !isRecording
              ? 'weather.fetch.replaces'
              : 'weather.fetch.fetched',
          )}
        />
      )}
      {estimatedTwdDeg !== null && estimateText !== units.format(form.twdDeg, 'bearing') && (
        <Button
          variant="secondary"
          icon="analytics-outline"
          label={t('weather.entry.useEstimate', { twd: estimateText })}
          onPress={() => form.setDirection(estimatedTwdDeg)}
        />
      )}
      {records.length > 0 && <WindLog sessionId={sessionId} records={records} />}
      <UnsavedChangesGuard hasUnsavedChanges={form.isDirty} isComplete={isComplete} />
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md } });

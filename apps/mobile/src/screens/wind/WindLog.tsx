import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';
import { useUndoableWindEdit } from '@/hooks/useWind';
import { formatTime, joinDetails } from '@/i18n/format';
import {
  calculateMeanReading,
  isModelRecord,
  isSailorRecord,
  type WindReading,
} from '@/services/weather/windReadings';
import type { IdentifiedWindRecord } from '@/store/presetWindStore';
import { formatWindReading } from '@/widgets/metrics';

import { WindRecordSheet } from './WindRecordSheet';

interface WindLogProps {
  sessionId: string | null;
  records: IdentifiedWindRecord[];
}

/** One row for each of the sailor's records, and one for all of the model's. */
export function WindLog({ sessionId, records }: WindLogProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { wind } = useServices().weather;
  const runEdit = useUndoableWindEdit(sessionId);
  const [selectedRecord, setSelectedRecord] = useState<IdentifiedWindRecord | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const sailorRecords = records.filter(isSailorRecord);
  const modelRecords = records.filter(isModelRecord);
  const modelReading = calculateMeanReading(modelRecords);

  const removeAction = useAction((recordIds: string[]) =>
    runEdit(t('weather.log.removed'), () => wind.removeRecords(sessionId, recordIds)),
  );

  function renderRemoveButton(
    reading: WindReading,
    rowRecords: IdentifiedWindRecord[],
  ): ReactElement {
    return (
      <IconButton
        icon="trash-outline"
        label={t('weather.log.remove', { wind: formatWindReading(reading, units) })}
        onPress={() => removeAction.run(rowRecords.map(({ id }) => id))}
      />
    );
  }

  return (
    <>
      <Card variant="list" icon="list-outline" title={t('weather.log.title')}>
        {sailorRecords.map((record) => (
          <ListRow
            key={record.id}
            icon="create-outline"
            title={formatWindReading(record, units)}
            subtitle={joinDetails([
              formatTime(record.t, 'time'),
              t(`weather.sources.${record.source}`),
            ])}
            trailing={renderRemoveButton(record, [record])}
            onPress={() => setSelectedRecord(record)}
          />
        ))}
        {modelReading && (
          <ListRow
            icon="cloud-outline"
            title={formatWindReading(modelReading, units)}
            subtitle={joinDetails([
              t('weather.sources.marine'),
              sailorRecords.length > 0 && t('weather.log.modelOverridden'),
            ])}
            trailing={renderRemoveButton(modelReading, modelRecords)}
          />
        )}
      </Card>
      {sessionId !== null && (
        <Button
          variant="secondary"
          icon="add-outline"
          label={t('weather.log.add')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {sessionId !== null && isAdding && (
        <WindRecordSheet
          sessionId={sessionId}
          record={null}
          onSave={(point) =>
            runEdit(t('weather.entry.saved'), () => wind.addWindChange(sessionId, point))
          }
          onClose={() => setIsAdding(false)}
        />
      )}
      {selectedRecord && (
        <WindRecordSheet
          sessionId={sessionId}
          record={selectedRecord}
          onSave={(point) => wind.correctRecord(sessionId, selectedRecord.id, point)}
          onClose={() => setSelectedRecord(null)}
        />
      )}
    </>
  );
}

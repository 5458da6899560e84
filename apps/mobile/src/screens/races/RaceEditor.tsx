import { findOverlappingRace, suggestRaceRange, type SessionAnalysis } from '@luffline/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import type { Race } from '@/database/schema';
import { useAction } from '@/hooks/useAction';
import type { SessionRace } from '@/hooks/useRaces';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

import { RaceRangePicker } from './RaceRangePicker';

interface RaceEditorProps {
  sessionId: string;
  /** Of the whole session, with at least one sample. */
  analysis: SessionAnalysis;
  /** Null adds a race. */
  race: SessionRace | null;
  otherRaces: SessionRace[];
}

export function RaceEditor({
  sessionId,
  analysis,
  race,
  otherRaces,
}: RaceEditorProps): ReactElement {
  const { t } = useTranslation();
  const { repositories, start } = useServices();
  const showToast = useToast();
  const { samples } = analysis;
  const trackRange = useMemo(
    () => ({ startT: samples[0].t, endT: samples[samples.length - 1].t }),
    [samples],
  );
  const [initialRange] = useState(race?.timeRange ?? suggestRaceRange(otherRaces, trackRange));
  const [range, setRange] = useState(initialRange);
  const [isComplete, setIsComplete] = useState(false);
  const overlappingRace = findOverlappingRace(range, otherRaces);

  const record = repositories.races.listRecords(sessionId).find(({ id }) => id === race?.id);
  const saveAction = useAction(() => {
    if (record) start.races.moveRace(record, range);
    else start.races.addRace(sessionId, range);
    setIsComplete(true);
  });
  const restoreAction = useAction(repositories.races.saveRecord);
  const removeAction = useAction((removedRace: Race) => {
    repositories.races.deleteRecord(removedRace);
    showToast({
      message: t('races.editor.removed'),
      action: { label: t('common.undo'), onPress: () => restoreAction.run(removedRace) },
    });
    setIsComplete(true);
  });

  return (
    <Screen
      title={race ? t('races.name', { number: race.number }) : t('races.editor.newTitle')}
      headerActions={
        record && (
          <IconButton
            icon="trash-outline"
            color="error"
            label={t('races.editor.remove')}
            onPress={() => removeAction.run(record)}
          />
        )
      }
      footer={
        <>
          {overlappingRace && (
            <Banner
              tone="error"
              message={t('races.editor.overlap', { number: overlappingRace.number })}
            />
          )}
          <Button
            label={t('races.editor.save')}
            isDisabled={overlappingRace !== null || isComplete}
            onPress={saveAction.run}
          />
        </>
      }
    >
      <RaceRangePicker
        analysis={analysis}
        trackRange={trackRange}
        range={range}
        setRange={setRange}
      />
      <UnsavedChangesGuard hasUnsavedChanges={range !== initialRange} isComplete={isComplete} />
    </Screen>
  );
}

import {
  doRangesOverlap,
  findLongestFreeRange,
  getTrackRange,
  suggestStartLine,
  type MarkCorrection,
  type RaceReport,
  type SessionAnalysis,
} from '@luffline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { useAction } from '@/hooks/useAction';
import { useLastLine, useRemoveRace } from '@/hooks/useRaces';
import { useServices } from '@/hooks/useServices';
import { RACE_EDITOR_PANELS, type RaceEditorPanel } from '@/screens/navigation';

import { LineEditor } from './LineEditor';
import { MarksEditor } from './MarksEditor';
import { TimeRangePicker } from './TimeRangePicker';

interface RaceEditorProps {
  sessionId: string;
  /** Of the whole session, with at least one sample. */
  analysis: SessionAnalysis;
  /** Null adds a race. */
  race: RaceReport | null;
  /** Opening on `line` places a line if the race has none. */
  initialPanel: RaceEditorPanel;
}

/** Holds a draft of one race's times, marks and line, and saves them together. */
export function RaceEditor({
  sessionId,
  analysis,
  race,
  initialPanel,
}: RaceEditorProps): ReactElement {
  const { t } = useTranslation();
  const { repositories, start } = useServices();
  const { samples, report } = analysis;
  const otherRaces = report.races.filter((other) => other !== race);
  const [initialDraft] = useState(() => ({
    range:
      race?.timeRange ??
      findLongestFreeRange(getTrackRange(samples), [
        ...otherRaces.map(({ timeRange }) => timeRange),
        ...report.excludedPeriods,
      ]),
    corrections: repositories.markCorrections.listRecords(sessionId),
  }));

  const [panel, setPanel] = useState(initialPanel);
  const [range, setRange] = useState(initialDraft.range);
  const [corrections, setCorrections] = useState<MarkCorrection[]>(initialDraft.corrections);
  const [suggestedLine, setSuggestedLine] = useState(() => suggestStartLine(samples, range.startT));
  // Undefined until the sailor edits the line of a new race, which until then follows its start.
  const [editedLine, setEditedLine] = useState(
    initialPanel === 'line' ? (race?.line ?? suggestedLine) : race?.line,
  );
  const [isComplete, setIsComplete] = useState(false);
  const lastLine = useLastLine(sessionId, range.startT);
  const line = editedLine === undefined ? lastLine : editedLine;
  const overlappingRace = otherRaces.find(({ timeRange }) => doRangesOverlap(timeRange, range));
  // The suggested line passes through the boat at the gun, so it would report a perfect start.
  const isLineUnplaced = line?.pin === suggestedLine.pin && line.boatEnd === suggestedLine.boatEnd;
  const hasRaceChanges = range !== initialDraft.range || editedLine !== race?.line;
  const hasUnsavedChanges = hasRaceChanges || corrections !== initialDraft.corrections;

  function addLine(): void {
    const newLine = suggestStartLine(samples, range.startT);
    setSuggestedLine(newLine);
    setEditedLine(newLine);
  }

  const saveAction = useAction(() => {
    const edit = {
      line,
      savedMarkCorrections: corrections.filter((correction) =>
        initialDraft.corrections.every((other) => other !== correction),
      ),
      deletedMarkCorrections: initialDraft.corrections.filter(({ id }) =>
        corrections.every((other) => other.id !== id),
      ),
    };
    if (!race) start.races.addRace(sessionId, range, edit);
    else if (hasRaceChanges) start.races.updateRace(sessionId, race.id, range, edit);
    else start.races.saveMarks(sessionId, edit);
    setIsComplete(true);
  });
  const removeAction = useRemoveRace(sessionId, () => setIsComplete(true));

  return (
    <Screen
      title={race ? t('races.name', { number: race.number }) : t('races.editor.newTitle')}
      headerActions={
        race && (
          <IconButton
            icon="trash-outline"
            color="error"
            label={t('races.editor.remove')}
            isDisabled={isComplete}
            onPress={() => removeAction.run(race)}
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
          {isLineUnplaced && <Banner tone="info" message={t('races.line.unplaced')} />}
          <Button
            label={t('races.editor.save')}
            isDisabled={overlappingRace !== undefined || isLineUnplaced || isComplete}
            onPress={saveAction.run}
          />
        </>
      }
    >
      <SegmentedControl
        label={t('races.editor.panel')}
        options={RACE_EDITOR_PANELS.map((value) => ({
          value,
          label: t(`races.editor.panels.${value}`),
        }))}
        value={panel}
        onChange={setPanel}
      />
      {panel === 'times' && (
        <TimeRangePicker subject="race" analysis={analysis} range={range} setRange={setRange} />
      )}
      {panel === 'marks' && (
        <MarksEditor
          analysis={analysis}
          range={range}
          corrections={corrections}
          onChange={setCorrections}
        />
      )}
      {panel === 'line' && (
        <LineEditor
          analysis={analysis}
          gunT={range.startT}
          isGunEstimated={race?.source === 'detected' && range.startT === race.gunT}
          line={line}
          onAdd={addLine}
          onChange={setEditedLine}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} isComplete={isComplete} />
    </Screen>
  );
}

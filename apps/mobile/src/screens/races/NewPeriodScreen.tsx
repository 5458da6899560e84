import { getTrackRange, interpolateValue, type SessionAnalysis } from '@luffline/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

import { AnalysisSnapshot } from './AnalysisSnapshot';
import { TimeRangePicker } from './TimeRangePicker';

interface PeriodEditorProps {
  sessionId: string;
  analysis: SessionAnalysis;
}

/** The editor opens on this fraction of the track, from its start, where a tow out would be. */
const INITIAL_FRACTION = 0.2;

function PeriodEditor({ sessionId, analysis }: PeriodEditorProps): ReactElement {
  const { t } = useTranslation();
  const { periods } = useServices().start;
  const [initialRange] = useState(() => {
    const { startT, endT } = getTrackRange(analysis.samples);
    return { startT, endT: Math.round(interpolateValue(startT, endT, INITIAL_FRACTION)) };
  });
  const [range, setRange] = useState(initialRange);
  const [isComplete, setIsComplete] = useState(false);
  const saveAction = useAction(() => {
    periods.savePeriod(sessionId, { ...range, isSailing: false });
    setIsComplete(true);
  });

  return (
    <Screen
      title={t('races.periods.add')}
      footer={
        <Button label={t('races.periods.save')} isDisabled={isComplete} onPress={saveAction.run} />
      }
    >
      <TimeRangePicker subject="period" analysis={analysis} range={range} setRange={setRange} />
      <UnsavedChangesGuard hasUnsavedChanges={range !== initialRange} isComplete={isComplete} />
    </Screen>
  );
}

/** Marks a part of the track as not sailing. */
export function NewPeriodScreen(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return (
    <AnalysisSnapshot sessionId={sessionId}>
      {(analysis) => <PeriodEditor sessionId={sessionId} analysis={analysis} />}
    </AnalysisSnapshot>
  );
}

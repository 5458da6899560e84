import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { useLiveState } from '@/hooks/useRecording';
import { useUnits } from '@/hooks/useUnits';

import { FittedCell } from './FittedCell';
import { selectLiveReading, type LiveMetricKey, type Prerequisite } from './liveMetrics';

interface LiveCellProps {
  metric: LiveMetricKey;
  onPrerequisitePress(prerequisite: Prerequisite): void;
}

/** Subscribes to its own text. While a prerequisite is missing, a press opens its input. */
export function LiveCell({ metric, onPrerequisitePress }: LiveCellProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { missingPrerequisite, ...reading } = useLiveState((state) =>
    selectLiveReading(metric, state, t, units),
  );

  if (!missingPrerequisite) return <FittedCell {...reading} />;
  const prompt = t(`live.prompts.${missingPrerequisite}`);
  return (
    <Touchable
      aria-label={`${reading.name}, ${prompt}`}
      onPress={() => onPrerequisitePress(missingPrerequisite)}
      style={styles.button}
    >
      <FittedCell {...reading} note={prompt} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });

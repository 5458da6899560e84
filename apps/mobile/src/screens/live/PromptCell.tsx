import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/Touchable';
import type { Reading } from '@/widgets/ReadingCell';

import { FittedCell } from './FittedCell';
import type { Prerequisite } from './liveMetrics';

interface PromptCellProps {
  reading: Reading;
  prerequisite: Prerequisite;
  onPress(prerequisite: Prerequisite): void;
}

/** A cell that names its missing prerequisite, and opens the input for it. */
export function PromptCell({ reading, prerequisite, onPress }: PromptCellProps): ReactElement {
  const { t } = useTranslation();
  const prompt = t(`live.prompts.${prerequisite}`);
  return (
    <Touchable
      aria-label={`${reading.name}, ${prompt}`}
      onPress={() => onPress(prerequisite)}
      style={styles.button}
    >
      <FittedCell {...reading} note={prompt} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });

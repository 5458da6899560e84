import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';

const STEPS_S = [-60, -10, -1, 60, 10, 1];

/** Fine adjustment, since one point of the chart's width can span many seconds. */
export function TimeStepButtons({ onStep }: { onStep(deltaMs: number): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Grid columnCount={3} gap="xs">
      {STEPS_S.map((stepS) => {
        const durationS = Math.abs(stepS);
        const step =
          durationS < 60
            ? t('races.range.seconds', { count: durationS })
            : t('races.range.minutes', { count: durationS / 60 });
        const direction = stepS < 0 ? 'earlier' : 'later';
        return (
          <Button
            key={stepS}
            variant="secondary"
            isRepeatable
            label={t(`races.range.${direction}.label`, { step })}
            accessibilityLabel={t(`races.range.${direction}.name`, { step })}
            onPress={() => onStep(stepS * 1000)}
            style={styles.button}
          />
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 0 } });

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountdownBar } from '@/components/ActivityBar';
import { Button } from '@/components/Button';
import { WindField } from '@/components/forms/WindField';
import { Grid } from '@/components/Grid';
import type { IconName } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useWindForm } from '@/hooks/forms/useWindForm';
import { useAction } from '@/hooks/useAction';
import { useLiveState } from '@/hooks/useRecording';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';
import { useStoredWind, useUndoableWindEdit } from '@/hooks/useWind';
import { formatTime, joinDetails } from '@/i18n/format';
import { spacing } from '@/theme';
import { formatWindReading } from '@/widgets/metrics';

const SHIFT_STEP_DEG = 5;
const SHIFTS = [
  { name: 'back', icon: 'arrow-undo-outline', shiftDeg: -SHIFT_STEP_DEG },
  { name: 'veer', icon: 'arrow-redo-outline', shiftDeg: SHIFT_STEP_DEG },
] as const;

interface MeasurementButtonProps {
  icon: IconName;
  label: string;
  hint: string;
  /** Null disables the button. */
  twdDeg: number | null;
  onPress(twdDeg: number): void;
}

function MeasurementButton({
  icon,
  label,
  hint,
  twdDeg,
  onPress,
}: MeasurementButtonProps): ReactElement {
  const units = useUnits();
  return (
    <View style={styles.measurement}>
      <Button
        variant="secondary"
        size="large"
        icon={icon}
        label={joinDetails([
          label,
          twdDeg !== null && formatWindReading({ twdDeg, twsKn: null }, units),
        ])}
        isDisabled={twdDeg === null}
        onPress={() => twdDeg !== null && onPress(twdDeg)}
      />
      <Text variant="caption" color="secondaryText">
        {hint}
      </Text>
    </View>
  );
}

interface MarkWindSheetProps {
  sessionId: string;
  onClose(): void;
}

/** Adds an observed wind to a recording: from the last tack, head to wind, or typed. */
export function MarkWindSheet({ sessionId, onClose }: MarkWindSheetProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { wind } = useServices().weather;
  const { reading: storedReading } = useStoredWind(sessionId);
  // The speed starts blank, so that a mark does not repeat an old speed as a new observation.
  const form = useWindForm(storedReading && { ...storedReading, twsKn: null });
  const runEdit = useUndoableWindEdit(sessionId);
  const [lastTack] = useState(() => wind.findLastTack(sessionId));
  const compassHeadingDeg = useLiveState(({ hasCompassHeading, headingDeg }) =>
    hasCompassHeading ? headingDeg : null,
  );

  const markAction = useAction(
    form.handleSubmit((reading) => {
      const message = t('weather.mark.marked', { wind: formatWindReading(reading, units) });
      runEdit(message, () => wind.markWind(sessionId, reading));
      onClose();
    }),
  );

  function markDirection(twdDeg: number): void {
    form.setDirection(twdDeg);
    void markAction.run();
  }

  return (
    <Sheet
      title={t('weather.mark.title')}
      hasUnsavedChanges={form.isDirty}
      pinnedContent={<CountdownBar onPress={onClose} />}
      onClose={onClose}
    >
      <MeasurementButton
        icon="git-compare-outline"
        label={t('weather.mark.lastTack.label')}
        hint={
          lastTack
            ? t('weather.mark.lastTack.hint', { time: formatTime(lastTack.t, 'time') })
            : t('weather.mark.lastTack.unavailable')
        }
        twdDeg={lastTack?.twdDeg ?? null}
        onPress={markDirection}
      />
      <MeasurementButton
        icon="navigate-outline"
        label={t('weather.mark.headToWind.label')}
        hint={t(`weather.mark.headToWind.${compassHeadingDeg === null ? 'unavailable' : 'hint'}`)}
        twdDeg={compassHeadingDeg}
        onPress={markDirection}
      />
      <Grid columnCount={2} gap="md">
        <WindField form={form} field="twd" />
        <WindField form={form} field="tws" />
        {SHIFTS.map(({ name, icon, shiftDeg }) => (
          <Button
            key={name}
            isRepeatable
            variant="secondary"
            size="large"
            icon={icon}
            label={t(`weather.mark.${name}`, { stepDeg: SHIFT_STEP_DEG })}
            isDisabled={form.twdDeg === null}
            onPress={() => form.twdDeg !== null && form.setDirection(form.twdDeg + shiftDeg)}
          />
        ))}
      </Grid>
      <Button size="large" label={t('weather.mark.save')} onPress={markAction.run} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ measurement: { gap: spacing.xs } });

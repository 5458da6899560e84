import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnits } from '@/hooks/useUnits';
import { useFontScale } from '@/hooks/useWindow';
import { createStylesHook, spacing, useTheme } from '@/theme';

import { LineLegendEntry } from '../charts/ChartLegend';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import type { ColorScale } from './colorScale';
import type { TrackLayers } from './types';
import type { ViewportControls } from './useViewport';

interface TrackToolbarProps extends Pick<TrackLayers, 'tracks' | 'lines'> {
  colorScale: ColorScale | null;
  controls: ViewportControls;
  isAdjusted: boolean;
}

const ZOOM_STEP_FACTOR = 2;
/** In points at the default text size. With less room, the buttons wrap below the legend. */
const MIN_LEGEND_WIDTH = 130;

function GradientLegend({ metric, domain }: ColorScale): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { performanceRamp } = useTheme();
  const styles = useStyles();
  const unit = metric === 'sog' ? 'speed' : 'percent';
  const title = t(`charts.track.${metric}`, { unit: units.getSymbol(unit) });
  const [min, max] = domain.map((value) => Number(units.formatValue(value, unit)));
  return (
    <View
      accessible
      aria-label={t('charts.track.legend', { metric: title, min, max })}
      style={styles.gradient}
    >
      <LinearGradient colors={performanceRamp} start={[0, 0]} end={[1, 0]} style={styles.ramp} />
      <View style={styles.rampLabels}>
        {[min, title, max].map((label) => (
          <Text key={label} variant="caption" color="secondaryText">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

export const TrackToolbar = memo(function TrackToolbar({
  tracks = [],
  lines = [],
  colorScale,
  controls,
  isAdjusted,
}: TrackToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontScale = useFontScale();
  return (
    <View style={styles.toolbar}>
      <View style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
        {colorScale && <GradientLegend {...colorScale} />}
        {[...tracks, ...lines].map(({ label, color, isDashed }, index) =>
          label && color ? (
            <LineLegendEntry key={index} label={label} color={color} isDashed={isDashed} />
          ) : null,
        )}
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon="remove-outline"
          isRepeatable
          label={t('charts.track.zoomOut')}
          onPress={() => controls.zoomBy(1 / ZOOM_STEP_FACTOR)}
        />
        <IconButton
          icon="add-outline"
          isRepeatable
          label={t('charts.track.zoomIn')}
          onPress={() => controls.zoomBy(ZOOM_STEP_FACTOR)}
        />
        <IconButton
          icon="locate-outline"
          label={t('charts.track.recenter')}
          isDisabled={!isAdjusted}
          onPress={controls.resetViewport}
        />
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  gradient: { width: '100%' },
  ramp: { height: 6, marginTop: spacing.xs, marginBottom: 2, borderRadius: 3 },
  rampLabels: { flexDirection: 'row', justifyContent: 'space-between' },
  buttons: { flexDirection: 'row' },
}));

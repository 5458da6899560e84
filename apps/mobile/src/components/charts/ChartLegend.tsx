import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { spacing, useTheme } from '@/theme';

import { Text } from '../Text';
import { createMarkerPathData, getSeriesColor, groupMarkers } from './chartShapes';
import { MarkerPath, SeriesPath } from './ChartSymbols';
import type { ChartData } from './types';

function LegendEntry({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.entry}>
      <View aria-hidden>
        <Svg width={18} height={12}>
          {children}
        </Svg>
      </View>
      <Text variant="caption" color="secondaryText" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

interface LineLegendEntryProps {
  label: string;
  color: string;
  isDashed?: boolean;
}

export function LineLegendEntry({ label, ...lineProps }: LineLegendEntryProps): ReactElement {
  return (
    <LegendEntry label={label}>
      <SeriesPath pathData="M2 6H16" {...lineProps} />
    </LegendEntry>
  );
}

export const ChartLegend = memo(function ChartLegend({
  chartData,
}: {
  chartData: ChartData;
}): ReactElement | null {
  const theme = useTheme();
  const markers = groupMarkers(chartData.markers ?? []).map(([marker]) => marker);
  // The title of the y axis already names a single series.
  const listedSeries = chartData.series.length > 1 ? chartData.series : [];
  const lineLabels = (chartData.referenceLines ?? []).flatMap(({ axis, label }) =>
    axis === 'y' && label ? [label] : [],
  );
  if (listedSeries.length + lineLabels.length + markers.length === 0) return null;

  return (
    <View style={styles.legend}>
      {listedSeries.map((series, index) => (
        <LineLegendEntry
          key={index}
          label={series.label}
          color={getSeriesColor(series, index, theme)}
          isDashed={series.isDashed}
        />
      ))}
      {lineLabels.map((label) => (
        <LineLegendEntry key={label} label={label} color={theme.colors.secondaryText} isDashed />
      ))}
      {markers.map((marker) => (
        <LegendEntry key={marker.label} label={marker.label}>
          <MarkerPath marker={marker} pathData={createMarkerPathData(marker, 9, 6)} />
        </LegendEntry>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});

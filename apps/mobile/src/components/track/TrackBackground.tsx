import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useUnits } from '@/hooks/useUnits';
import type { MapComponent } from '@/ports/views';
import { useTheme } from '@/theme';

import { calculateScaleBarLength } from './scaleBarLength';
import { calculateTranslation, type Viewport } from './viewport';

interface BackgroundProps {
  viewport: Viewport;
}

const TILE_TIMEOUT_MS = 10_000;
/** Google's map does not zoom out further, so it would no longer line up with the track. */
const MIN_MAP_ZOOM_LEVEL = 3;

/** Returns the offsets of the grid lines that cover `length`, one of which is at `origin`. */
function listGridOffsets(origin: number, length: number, step: number): number[] {
  const lineCount = Math.ceil(length / step) + 1;
  return Array.from({ length: lineCount }, (_, index) => (origin % step) + index * step);
}

/** Water with a grid whose squares are as wide as the scale bar. */
function PlainBackground({ viewport }: BackgroundProps): ReactElement {
  const { colors } = useTheme();
  const { width, height } = viewport;
  const origin = calculateTranslation(viewport);
  const units = useUnits();
  const step = calculateScaleBarLength(viewport, units).width;
  const gridLines = [
    ...listGridOffsets(origin.x, width, step).map((x) => `M${x.toFixed(1)} 0V${height}`),
    ...listGridOffsets(origin.y, height, step).map((y) => `M0 ${y.toFixed(1)}H${width}`),
  ];
  return (
    <View testID="plain-background" style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Rect width={width} height={height} fill={colors.water} />
        <Path d={gridLines.join('')} stroke={colors.border} strokeOpacity={0.45} />
      </Svg>
    </View>
  );
}

/** The plain background covers the map until its tiles load, and replaces it if they time out. */
function MapBackground({
  viewport,
  MapView,
}: BackgroundProps & { MapView: MapComponent }): ReactElement {
  const { colors } = useTheme();
  const { clock } = useServices().ports;
  const [status, setStatus] = useState<'loading' | 'loaded' | 'timedOut'>('loading');
  const { projection, center, scale } = viewport;

  useEffect(() => {
    if (status !== 'loading') return undefined;
    return clock.scheduleTimeout(() => setStatus('timedOut'), TILE_TIMEOUT_MS);
  }, [clock, status]);

  return (
    <>
      {status !== 'timedOut' && (
        <MapView
          center={projection.unproject(center)}
          zoomLevel={projection.getZoomLevel(scale)}
          upBearingDeg={projection.upBearingDeg}
          colors={{ water: colors.water, land: colors.border, label: colors.secondaryText }}
          onTilesLoaded={() => setStatus('loaded')}
        />
      )}
      {status !== 'loaded' && <PlainBackground viewport={viewport} />}
    </>
  );
}

export const TrackBackground = memo(function TrackBackground({
  viewport,
}: BackgroundProps): ReactElement {
  const { MapView } = useServices().ports;
  const isOnline = useIsOnline();
  const [isMapEnabled] = useSetting('isMapEnabled');
  const isZoomSupported = viewport.projection.getZoomLevel(viewport.scale) >= MIN_MAP_ZOOM_LEVEL;

  return MapView && isOnline && isMapEnabled && isZoomSupported ? (
    <MapBackground viewport={viewport} MapView={MapView} />
  ) : (
    <PlainBackground viewport={viewport} />
  );
});

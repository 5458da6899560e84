import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { createCirclePathData } from '../svgPaths';
import type { BoatMarker } from './types';
import { projectToScreen, type Viewport } from './viewport';

interface BoatSymbolProps {
  boat: BoatMarker;
  viewport: Viewport;
}

const SIZE = 28;
const MUTED_SCALE = 0.65;
const HULL_PATH_DATA = 'M14 2C20 8 21 17 19 25H9C7 17 8 8 14 2z';
const DOT_PATH_DATA = createCirclePathData(SIZE / 2, SIZE / 2, 7);

/** A view of its own, so that moving it changes one transform and does not redraw the track. */
export function BoatSymbol({ boat, viewport }: BoatSymbolProps): ReactElement {
  const { colors } = useTheme();
  const { x, y } = projectToScreen(viewport, boat.position);
  const rotate = `${(boat.headingDeg ?? 0) - viewport.projection.upBearingDeg}deg`;
  const scale = boat.isMuted ? MUTED_SCALE : 1;
  const transform = [{ translateX: x }, { translateY: y }, { rotate }, { scale }];
  return (
    <View style={[styles.boat, boat.isMuted && styles.muted, { transform }]}>
      <Svg width={SIZE} height={SIZE}>
        <Path
          d={boat.headingDeg === null ? DOT_PATH_DATA : HULL_PATH_DATA}
          fill={boat.color}
          stroke={colors.surface}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  boat: { position: 'absolute', left: -SIZE / 2, top: -SIZE / 2 },
  muted: { opacity: 0.65 },
});

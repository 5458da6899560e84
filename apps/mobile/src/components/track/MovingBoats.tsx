import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import type { Adjustment } from './adjustment';
import { BoatLabels } from './BoatLabels';
import {
  createHullPathData,
  createTailPathData,
  type BoatPath,
  type ScreenTransform,
} from './boatPaths';
import type { BoatHighlight } from './types';
import type { Viewport } from './viewport';

interface MovingBoatsProps {
  paths: BoatPath[];
  highlights: BoatHighlight[];
  liveT: DerivedValue<number>;
  fittedViewport: Viewport;
  liveAdjustment: DerivedValue<Adjustment>;
}

/** Lengths are in screen points. */
interface BoatAppearance {
  hullLength: number;
  tailWidth: number;
  tailMs: number;
  opacity: number;
}

interface BoatGroupProps {
  paths: BoatPath[];
  color: string;
  appearance: BoatAppearance;
  liveT: DerivedValue<number>;
  transform: DerivedValue<ScreenTransform>;
}

export const HIGHLIGHTED_TAIL_MS = 60_000;

const HIGHLIGHTED = { hullLength: 22, tailWidth: 2.5, tailMs: HIGHLIGHTED_TAIL_MS, opacity: 1 };
const MUTED = { hullLength: 14, tailWidth: 1, tailMs: 15_000, opacity: 0.5 };
/** Valid path data that draws nothing, for a frame in which no boat of a group has a fix. */
const EMPTY_PATH_DATA = 'M0 0';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Boats of one colour share two native nodes, however many they are. */
function BoatGroup({ paths, color, appearance, liveT, transform }: BoatGroupProps): ReactElement {
  const { colors } = useTheme();
  const { hullLength, tailWidth, tailMs, opacity } = appearance;
  const tailProps = useAnimatedProps(() => {
    const tails = paths.map((path) =>
      createTailPathData(path, liveT.get(), tailMs, transform.get()),
    );
    return { d: tails.join('') || EMPTY_PATH_DATA };
  });
  const hullProps = useAnimatedProps(() => {
    const hulls = paths.map((path) =>
      createHullPathData(path, liveT.get(), hullLength, transform.get()),
    );
    return { d: hulls.join('') || EMPTY_PATH_DATA };
  });

  return (
    <>
      <AnimatedPath
        animatedProps={tailProps}
        fill="none"
        stroke={color}
        strokeWidth={tailWidth}
        strokeOpacity={opacity}
        strokeLinejoin="round"
      />
      <AnimatedPath
        animatedProps={hullProps}
        fill={color}
        fillOpacity={opacity}
        stroke={colors.water}
        strokeLinejoin="round"
      />
    </>
  );
}

/** Hulls, tails and names. They move on the UI thread, and playback does not render them again. */
export const MovingBoats = memo(function MovingBoats({
  paths,
  highlights,
  liveT,
  fittedViewport: { width, height, center, scale: fittedScale },
  liveAdjustment,
}: MovingBoatsProps): ReactElement {
  const mutedColor = useTheme().colors.secondaryText;
  const transform = useDerivedValue((): ScreenTransform => {
    const { x, y, zoom } = liveAdjustment.get();
    const scale = fittedScale * zoom;
    return { scale, x: width / 2 + x - center.x * scale, y: height / 2 + y - center.y * scale };
  });
  const groups = useMemo(() => {
    const mutedPaths = paths.filter((_, index) =>
      highlights.every(({ trackIndex }) => trackIndex !== index),
    );
    const highlightedGroups = highlights.map(({ trackIndex, color }) => ({
      paths: [paths[trackIndex]],
      color,
      appearance: HIGHLIGHTED,
    }));
    // The first highlight is drawn last, on top of the others.
    return [
      { paths: mutedPaths, color: mutedColor, appearance: MUTED },
      ...highlightedGroups.reverse(),
    ];
  }, [paths, highlights, mutedColor]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        {groups.map((group, index) => (
          <BoatGroup key={index} {...group} liveT={liveT} transform={transform} />
        ))}
      </Svg>
      <BoatLabels
        paths={paths}
        highlights={highlights}
        liveT={liveT}
        transform={transform}
        viewWidth={width}
      />
    </View>
  );
});

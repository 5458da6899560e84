import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { MONOSPACE_CHARACTER_WIDTH, radii, spacing } from '@/theme';

import { Text } from '../Text';
import { findPose, transformPoint, type BoatPath, type ScreenTransform } from './boatPaths';
import { BOAT_LABEL_HEIGHT, layOutLabels } from './labelLayout';
import type { BoatHighlight, Point } from './types';

interface BoatLabelsProps {
  paths: BoatPath[];
  highlights: BoatHighlight[];
  liveT: DerivedValue<number>;
  transform: DerivedValue<ScreenTransform>;
  viewWidth: number;
}

interface BoatLabelProps {
  highlight: BoatHighlight;
  points: DerivedValue<(Point | null)[]>;
  index: number;
}

const FONT_SIZE = 11;
/** On each side of the ellipsis. */
const VISIBLE_CHARACTER_COUNT = 6;

/** Omits the middle of a long name, because boats' names often differ only at the end. */
function abbreviateName(name: string): string {
  const characters = [...name];
  const omittedCount = characters.length - 2 * VISIBLE_CHARACTER_COUNT;
  if (omittedCount > 1) characters.splice(VISIBLE_CHARACTER_COUNT, omittedCount, '…');
  return characters.join('');
}

function calculateLabelWidth(name: string): number {
  return abbreviateName(name).length * FONT_SIZE * MONOSPACE_CHARACTER_WIDTH + spacing.sm;
}

function BoatLabel({ highlight: { name, color }, points, index }: BoatLabelProps): ReactElement {
  const liveStyle = useAnimatedStyle(() => {
    const point = points.get()[index];
    return {
      opacity: point ? 1 : 0,
      transform: [{ translateX: point?.x ?? 0 }, { translateY: point?.y ?? 0 }],
    };
  });
  const width = calculateLabelWidth(name);
  return (
    <Animated.View style={[styles.label, { width, backgroundColor: color }, liveStyle]}>
      <Text
        variant="number"
        color="onPrimary"
        align="center"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.text}
      >
        {abbreviateName(name)}
      </Text>
    </Animated.View>
  );
}

export function BoatLabels({
  paths,
  highlights,
  liveT,
  transform,
  viewWidth,
}: BoatLabelsProps): ReactElement[] {
  const boats = useMemo(
    () =>
      highlights.map(({ trackIndex, name }) => ({
        path: paths[trackIndex],
        width: calculateLabelWidth(name),
      })),
    [paths, highlights],
  );
  const points = useDerivedValue(() => {
    const anchors = boats.map(({ path, width }) => {
      const pose = findPose(path, liveT.get());
      const { x, y } = transformPoint(pose, transform.get());
      return pose.hasFix ? { x, y, width } : null;
    });
    return layOutLabels(anchors, viewWidth);
  });

  return highlights.map((highlight, index) => (
    <BoatLabel key={highlight.trackIndex} highlight={highlight} points={points} index={index} />
  ));
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: 0, left: 0, borderRadius: radii.badge },
  text: { fontSize: FONT_SIZE, lineHeight: BOAT_LABEL_HEIGHT },
});

import { calculateDirectionDeg, RADIANS_PER_DEG } from '@luffline/core';
import { pointRadial } from 'd3-shape';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';

import { createHorizontalPan } from '@/components/createHorizontalPan';
import { SvgLabel } from '@/components/SvgLabel';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useUnits } from '@/hooks/useUnits';
import { useTheme } from '@/theme';

interface WindDialProps {
  twdDeg: number | null;
  onChange(twdDeg: number): void;
}

const MAX_WIDTH = 200;
/** A finger cannot select a direction more precisely. */
const TOUCH_STEP_DEG = 5;

// Lengths in the units of VIEW_BOX, whose origin is the centre of the dial.
const VIEW_BOX = '-100 -100 200 200';
const RING_RADIUS = 98;
const LABEL_RADIUS = 73;
/** A northerly wind, which blows down the dial. */
const ARROW_PATH_DATA = 'M0 -46L14 -60L5 22L19 18L0 58L-19 18L-5 22L-14 -60Z';
const RING_MARKER_PATH_DATA = 'M-9 -98L9 -98L0 -82Z';

function calculatePoint(bearingDeg: number, radius: number): { x: number; y: number } {
  const [x, y] = pointRadial(bearingDeg * RADIANS_PER_DEG, radius);
  return { x, y };
}

const TICKS_PATH_DATA = Array.from({ length: 36 }, (_, index) => {
  const outer = calculatePoint(index * 10, RING_RADIUS);
  const inner = calculatePoint(index * 10, RING_RADIUS - (index % 3 === 0 ? 12 : 6));
  return `M${outer.x.toFixed(1)} ${outer.y.toFixed(1)}L${inner.x.toFixed(1)} ${inner.y.toFixed(1)}`;
}).join('');

/** A compass rose whose arrow points the way that the wind blows. A tap or drag turns it. */
export function WindDial({ twdDeg, onChange }: WindDialProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { colors } = useTheme();
  const [layoutSize, handleLayout] = useLayoutSize();

  function handleTouch({ x, y }: { x: number; y: number }): void {
    const centerOffset = (layoutSize?.width ?? MAX_WIDTH) / 2;
    const directionDeg = calculateDirectionDeg(x - centerOffset, centerOffset - y);
    onChange(Math.round(directionDeg / TOUCH_STEP_DEG) * TOUCH_STEP_DEG);
  }

  const gesture = Gesture.Race(
    createHorizontalPan().runOnJS(true).onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).onStart(handleTouch).withTestId('wind-dial-tap'),
  );
  const description =
    twdDeg === null
      ? t('weather.dial.empty')
      : t('weather.dial.description', { twd: units.format(twdDeg, 'bearing') });

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={description}
          style={styles.dial}
          onLayout={handleLayout}
        >
          <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
            <Circle r={RING_RADIUS} fill={colors.water} stroke={colors.border} strokeWidth={2} />
            <Path d={TICKS_PATH_DATA} stroke={colors.secondaryText} strokeWidth={1.5} />
            {t('weather.dial.cardinalPoints', { returnObjects: true }).map((text, index) => (
              <SvgLabel
                key={text}
                {...calculatePoint(index * 90, LABEL_RADIUS)}
                text={text}
                textAnchor="middle"
                fontSize={17}
                fontWeight="700"
                color={colors.secondaryText}
              />
            ))}
            {twdDeg !== null && (
              <Path
                d={ARROW_PATH_DATA + RING_MARKER_PATH_DATA}
                fill={colors.primary}
                transform={`rotate(${twdDeg})`}
              />
            )}
          </Svg>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  // Yoga applies `aspectRatio` before `maxWidth`, so a view with both would not be square.
  container: { width: '100%', maxWidth: MAX_WIDTH, margin: 'auto' },
  dial: { aspectRatio: 1 },
});

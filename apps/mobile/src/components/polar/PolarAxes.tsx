import { RADIANS_PER_DEG } from '@luffline/core';
import type { ScaleLinear } from 'd3-scale';
import { pointRadial } from 'd3-shape';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Line, Path } from 'react-native-svg';

import { useUnits } from '@/hooks/useUnits';
import { useTheme } from '@/theme';

import { SvgLabel } from '../SvgLabel';

export const RING_COUNT = 5;
const SPOKE_ANGLES_DEG = [0, 30, 60, 90, 120, 150, 180];
const ANGLE_LABEL_OFFSET = 17;

/** The speed rings and angle spokes of a polar diagram, around the origin. */
export function PolarAxes({
  radiusScale,
}: {
  radiusScale: ScaleLinear<number, number>;
}): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { colors } = useTheme();
  const [, outerRadius] = radiusScale.range();
  const labelProps = { fontSize: 11, color: colors.secondaryText };
  const ringSpeedsKn = radiusScale.ticks(RING_COUNT).filter((speedKn) => speedKn > 0);

  return (
    <>
      {ringSpeedsKn.map((speedKn) => {
        const radius = radiusScale(speedKn);
        const arcPathData = `M0,${-radius}A${radius},${radius} 0 0 1 0,${radius}`;
        return (
          <G key={speedKn}>
            <Path d={arcPathData} fill="none" stroke={colors.border} />
            <SvgLabel
              {...labelProps}
              text={t('polars.diagram.ring', { speedKn })}
              x={-6}
              y={-radius}
              textAnchor="end"
            />
          </G>
        );
      })}
      {SPOKE_ANGLES_DEG.map((angleDeg) => {
        const angleRad = angleDeg * RADIANS_PER_DEG;
        const [endX, endY] = pointRadial(angleRad, outerRadius);
        const [labelX, labelY] = pointRadial(angleRad, outerRadius + ANGLE_LABEL_OFFSET);
        return (
          <G key={angleDeg}>
            <Line x2={endX} y2={endY} stroke={colors.border} />
            <SvgLabel
              {...labelProps}
              text={units.format(angleDeg, 'degrees')}
              x={labelX}
              y={labelY}
              textAnchor="middle"
            />
          </G>
        );
      })}
    </>
  );
}

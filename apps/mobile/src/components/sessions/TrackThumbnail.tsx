import { createLocalProjection, type TrackVertex } from '@luffline/core';
import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { radii, useTheme } from '@/theme';

type Vertex = Pick<TrackVertex, 'lat' | 'lon' | 'segmentIndex'>;

const PADDING = 6;

function createPathData(vertices: Vertex[], size: number): string {
  const points = vertices.map(createLocalProjection(vertices[0]).project);
  const eastings = points.map(({ x }) => x);
  const northings = points.map(({ y }) => y);
  const [minX, maxX] = [Math.min(...eastings), Math.max(...eastings)];
  const [minY, maxY] = [Math.min(...northings), Math.max(...northings)];
  const scale = (size - 2 * PADDING) / Math.max(maxX - minX, maxY - minY, 1);

  return points
    .map(({ x, y }, index) => {
      const isJoined = vertices[index - 1]?.segmentIndex === vertices[index].segmentIndex;
      const left = size / 2 + (x - (minX + maxX) / 2) * scale;
      const top = size / 2 - (y - (minY + maxY) / 2) * scale;
      return `${isJoined ? 'L' : 'M'}${left.toFixed(1)} ${top.toFixed(1)}`;
    })
    .join('');
}

interface TrackThumbnailProps {
  vertices: Vertex[];
  /** The width and height in points. */
  size?: number;
}

export function TrackThumbnail({ vertices, size = 56 }: TrackThumbnailProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} aria-hidden>
      <Rect width={size} height={size} rx={radii.input} fill={colors.water} />
      {vertices.length > 0 && (
        <Path
          d={createPathData(vertices, size)}
          fill="none"
          stroke={colors.primary}
          strokeWidth={1.25}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}

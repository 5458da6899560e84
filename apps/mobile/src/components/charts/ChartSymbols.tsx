import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import type { ChartMarker } from './types';

interface SeriesPathProps {
  pathData: string;
  color: string;
  isDashed?: boolean;
}

export function SeriesPath({ pathData, color, isDashed }: SeriesPathProps): ReactElement {
  return (
    <Path
      d={pathData}
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDashed ? [4, 5] : undefined}
    />
  );
}

interface MarkerPathProps {
  pathData: string;
  marker: ChartMarker;
}

export function MarkerPath({ pathData, marker }: MarkerPathProps): ReactElement {
  const { colors } = useTheme();
  const fill = marker.isHollow ? colors.surface : marker.color;
  return (
    <Path d={pathData} fill={fill} stroke={marker.color} strokeWidth={1.5} strokeLinejoin="round" />
  );
}

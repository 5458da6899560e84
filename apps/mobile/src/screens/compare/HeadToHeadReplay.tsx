import { simplifyTrack, type Pair } from '@luffline/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createSpeedChartData } from '@/components/replay/createSpeedChartData';
import { ReplayView } from '@/components/replay/ReplayView';
import type { HeadToHead } from '@/services/debrief/comparison';
import { useTheme } from '@/theme';

import { createLeadChartData } from './createLeadChartData';
import { HeadToHeadInstruments } from './HeadToHeadInstruments';
import { getSailColors } from './sailColors';

interface HeadToHeadReplayProps {
  headToHead: HeadToHead;
  names: Pair<string>;
}

/** Two tracks together have as many vertices as one session's. */
const MAX_VERTEX_COUNT = 1000;

/** The scrubber is the chart of metres ahead, or the speed traces if the boats shared no leg. */
export function HeadToHeadReplay({ headToHead, names }: HeadToHeadReplayProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { replay, resolveLead } = headToHead;
  const [firstName, secondName] = names;

  const tracks = useMemo(
    () =>
      replay.tracks.map((samples, index) => ({
        vertices: simplifyTrack(samples, MAX_VERTEX_COUNT),
        color: getSailColors(theme)[index],
        isDashed: index === 1,
        label: index === 0 ? firstName : secondName,
      })),
    [replay, theme, firstName, secondName],
  );
  const scrubberData = useMemo(
    () =>
      headToHead.legs.length > 0
        ? createLeadChartData(headToHead, firstName, theme.colors, t)
        : createSpeedChartData(tracks, headToHead.replay.manoeuvres, theme.colors, t),
    [headToHead, tracks, firstName, theme, t],
  );

  return (
    <ReplayView
      replay={replay}
      mapDescription={t('compare.headToHead.mapDescription')}
      tracks={tracks}
      scrubberData={scrubberData}
      renderInstruments={(frame, isCompact) => (
        <HeadToHeadInstruments
          boats={frame.boats}
          lead={resolveLead(frame.t)}
          names={names}
          isCompact={isCompact}
        />
      )}
    />
  );
}

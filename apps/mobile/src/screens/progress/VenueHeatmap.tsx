import type { Venue } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardFootnote } from '@/components/Card';
import { LoadingState } from '@/components/LoadingState';
import { Text } from '@/components/Text';
import { TrackView } from '@/components/track/TrackView';
import { useDeferredResult } from '@/hooks/useDeferredResult';
import { useServices } from '@/hooks/useServices';
import {
  createHeatmapKey,
  loadHeatmap,
  MAX_HEATMAP_SESSION_COUNT,
} from '@/services/debrief/progress';
import { spacing } from '@/theme';

import { formatVenueName } from './formatProgress';

const MAP_HEIGHT = 300;

export function VenueHeatmap({ venue }: { venue: Venue }): ReactElement {
  const { t } = useTranslation();
  const { repositories } = useServices();
  const heatmap = useDeferredResult(createHeatmapKey(venue), () =>
    loadHeatmap(repositories, venue),
  );

  if (!heatmap) {
    return (
      <View style={styles.loading}>
        <LoadingState />
      </View>
    );
  }
  if (heatmap.cells.length === 0) {
    return (
      <Text color="secondaryText" style={styles.note}>
        {t('progress.venues.none')}
      </Text>
    );
  }
  return (
    <>
      <TrackView
        description={t('progress.venues.description', {
          metric: t(`charts.track.${heatmap.metric}`),
          venue: formatVenueName(venue, t),
        })}
        cells={heatmap.cells}
        colorMetric={heatmap.metric}
        height={MAP_HEIGHT}
      />
      <CardFootnote
        text={
          venue.sessions.length > MAX_HEATMAP_SESSION_COUNT
            ? t('progress.venues.limitedFootnote', { count: MAX_HEATMAP_SESSION_COUNT })
            : t('progress.venues.footnote')
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  loading: { height: MAP_HEIGHT },
  note: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});

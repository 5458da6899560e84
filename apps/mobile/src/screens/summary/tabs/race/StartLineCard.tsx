import type { SessionReport, StartLine } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { TrackView } from '@/components/track/TrackView';
import { spacing, useTheme } from '@/theme';
import { LineBiasCells } from '@/widgets/LineBiasCells';

interface StartLineCardProps {
  report: SessionReport;
  line: StartLine;
}

/** A line that was pinged in a session without races. Its bias is against the mean wind. */
export function StartLineCard({
  report: { vertices, wind },
  line,
}: StartLineCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors, chartSeries } = useTheme();
  return (
    <Card variant="list" icon="flag-outline" title={t('races.line.title')}>
      <TrackView
        description={t('races.line.map')}
        tracks={[{ vertices, color: chartSeries[0] }]}
        focus={[line.pin, line.boatEnd]}
        course={{ line, marks: [] }}
        points={[
          { position: line.pin, label: t('races.line.pin'), color: colors.warning },
          { position: line.boatEnd, label: t('races.line.boatEnd'), color: colors.text },
        ]}
        wind={wind}
        windUpDeg={wind?.twdDeg}
        height={220}
      />
      {wind && (
        <View style={styles.cells}>
          <LineBiasCells line={{ ...line, twdDeg: wind.twdDeg }} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ cells: { padding: spacing.md } });

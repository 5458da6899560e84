import {
  addMark,
  groupBuoys,
  moveMark,
  removeMark,
  resolveMarks,
  sliceByTime,
  toggleGate,
  type Buoy,
  type MarkCorrection,
  type SessionAnalysis,
  type TimeRange,
} from '@luffline/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { MapHandle } from '@/components/track/types';
import { useServices } from '@/hooks/useServices';
import { formatTime, joinDetails } from '@/i18n/format';

import { EditorMap } from './EditorMap';

interface MarksEditorProps {
  /** Of the whole session. */
  analysis: SessionAnalysis;
  range: TimeRange;
  corrections: MarkCorrection[];
  onChange(corrections: MarkCorrection[]): void;
}

/** Fixed, because a map that resized with the list would lose its zoom at each added mark. */
const MAP_HEIGHT = 380;

/** The two sides of gate 4 are 4a and 4b. */
function formatBuoyLabel({ mark, buoyIndex }: Buoy): string {
  return `${mark.number}${mark.positions.length > 1 ? 'ab'[buoyIndex] : ''}`;
}

export function MarksEditor({
  analysis: { report, samples },
  range,
  corrections,
  onChange,
}: MarksEditorProps): ReactElement {
  const { t } = useTranslation();
  const { ids } = useServices().ports;
  const track = useMemo(() => sliceByTime(samples, range), [samples, range]);
  const drawnTracks = useMemo(
    () => [{ vertices: sliceByTime(report.vertices, range) }],
    [report, range],
  );
  const marks = useMemo(
    () => resolveMarks(samples, range, corrections),
    [samples, range, corrections],
  );
  if (track.length === 0) return <Text color="secondaryText">{t('races.marks.noTrack')}</Text>;

  const state = { track, marks, corrections, createId: ids.createId };
  const handles = groupBuoys(marks).map((buoys): MapHandle => {
    const label = buoys.map(formatBuoyLabel).join(',');
    return {
      name: t('races.marks.name', { number: label }),
      label,
      position: buoys[0].position,
      onDrop(touch) {
        let movedCorrections = corrections;
        for (const buoy of buoys) {
          movedCorrections = moveMark({ ...state, corrections: movedCorrections }, buoy, touch);
        }
        onChange(movedCorrections);
      },
    };
  });

  return (
    <>
      <Text color="secondaryText">{t('races.marks.hint')}</Text>
      <EditorMap
        description={t('races.marks.map')}
        isFlexible={false}
        height={MAP_HEIGHT}
        tracks={drawnTracks}
        wind={report.wind}
        hasEndSymbols
        handles={handles}
        onPositionPress={(touch) => onChange(addMark(state, touch))}
      />
      {marks.length > 0 && (
        <Card variant="list">
          {marks.map((mark) => (
            <ListRow
              key={mark.number}
              title={t('races.marks.name', { number: mark.number })}
              subtitle={joinDetails([
                formatTime(mark.t, 'preciseTime'),
                mark.positions.length > 1 && t('races.marks.gate'),
                mark.correctionId !== null && t('races.marks.placed'),
              ])}
              trailing={
                <View style={styles.actions}>
                  <Button
                    variant="plain"
                    icon={mark.positions.length > 1 ? 'remove-outline' : 'add-outline'}
                    label={t('races.marks.gate')}
                    accessibilityLabel={t(
                      `races.marks.${mark.positions.length > 1 ? 'makeSingle' : 'makeGate'}`,
                      { number: mark.number },
                    )}
                    onPress={() => onChange(toggleGate(state, mark))}
                    style={styles.gateButton}
                  />
                  <IconButton
                    icon="trash-outline"
                    color="error"
                    label={t('races.marks.remove', { number: mark.number })}
                    onPress={() => onChange(removeMark(state, mark))}
                  />
                </View>
              }
            />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
  gateButton: { gap: 0, paddingHorizontal: 0 },
});

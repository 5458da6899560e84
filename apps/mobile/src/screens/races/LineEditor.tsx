import {
  calculateDistanceM,
  findNearestByTime,
  sliceAround,
  suggestStartLine,
  type SessionAnalysis,
  type StartLine,
} from '@luffline/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import type { MapHandle } from '@/components/track/types';
import { MIN_LINE_LENGTH_M } from '@/services/start/lineService';
import { useTheme } from '@/theme';
import { LineBiasCells } from '@/widgets/LineBiasCells';

import { EditorMap } from './EditorMap';

interface LineEditorProps {
  /** Of the whole session, with at least one sample. */
  analysis: SessionAnalysis;
  gunT: number;
  isGunEstimated: boolean;
  line: StartLine | null;
  onAdd(): void;
  onChange(line: StartLine | null): void;
}

const LINE_ENDS = ['pin', 'boatEnd'] as const;
/** Seconds from the gun. A boat often sails along the line during the sequence. */
const TRACK_WINDOW_S = [-300, 60] as const;

export function LineEditor({
  analysis: { report, samples },
  gunT,
  isGunEstimated,
  line,
  onAdd,
  onChange,
}: LineEditorProps): ReactElement {
  const { t } = useTranslation();
  const [color] = useTheme().chartSeries;
  const vertices = useMemo(() => sliceAround(samples, gunT, ...TRACK_WINDOW_S), [samples, gunT]);
  const gunSample = findNearestByTime(vertices, gunT);
  const twdDeg = gunSample?.twdDeg ?? null;
  // The view is fitted once, so that it does not move when an end is dropped.
  const [focus] = useState(() => {
    const { pin, boatEnd } = line ?? suggestStartLine(samples, gunT);
    return [pin, boatEnd, ...vertices];
  });

  const handles = line
    ? LINE_ENDS.map((end): MapHandle => ({
        name: t(`races.line.${end}`),
        label: t(`races.line.${end}`),
        position: line[end],
        onDrop({ position }) {
          const movedLine = { ...line, [end]: position };
          const lengthM = calculateDistanceM(movedLine.pin, movedLine.boatEnd);
          if (lengthM >= MIN_LINE_LENGTH_M) onChange(movedLine);
        },
      }))
    : [];

  return (
    <>
      <EditorMap
        description={t('races.line.map')}
        tracks={[{ vertices, color, label: t('races.line.track') }]}
        course={{ line, marks: [] }}
        boats={gunSample ? [{ position: gunSample, headingDeg: gunSample.headingDeg, color }] : []}
        focus={focus}
        wind={gunSample && twdDeg !== null ? { twdDeg, twsKn: gunSample.twsKn } : report.wind}
        handles={handles}
      />
      <Card>
        <Text color="secondaryText">{line ? t('races.line.hint') : t('races.line.none')}</Text>
        {line ? (
          <>
            {isGunEstimated && <Text color="secondaryText">{t('races.line.estimatedGun')}</Text>}
            {twdDeg !== null && <LineBiasCells line={{ ...line, twdDeg }} />}
            <SwitchRow
              label={t('races.line.downwind')}
              value={line.isDownwindStart}
              onChange={(isDownwindStart) => onChange({ ...line, isDownwindStart })}
            />
            <Button
              variant="secondary"
              icon="trash-outline"
              label={t('races.line.remove')}
              onPress={() => onChange(null)}
            />
          </>
        ) : (
          <Button
            variant="secondary"
            icon="add-outline"
            label={t('races.line.place')}
            onPress={onAdd}
          />
        )}
      </Card>
    </>
  );
}

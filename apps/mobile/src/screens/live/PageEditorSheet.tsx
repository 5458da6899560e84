import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountdownBar } from '@/components/ActivityBar';
import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { ToggleButton } from '@/components/ToggleButton';
import { useToast } from '@/hooks/useToast';

import { isLiveMetric } from './liveMetrics';
import {
  CELL_KEYS,
  MAX_CELL_COUNT,
  PAGES,
  usePageCells,
  type CellKey,
  type PageName,
} from './pages';

interface PageEditorSheetProps {
  pageName: PageName;
  onClose(): void;
}

/** Each change is saved as it is made. A page that is left without cells shows its defaults. */
export function PageEditorSheet({ pageName, onClose }: PageEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [savedCells, saveCells] = usePageCells(pageName);
  const [cells, setCells] = useState(savedCells);

  function getCellName(cell: CellKey): string {
    const isMetric = isLiveMetric(cell) || cell === 'duration' || cell === 'distance';
    return isMetric ? t(`metrics.${cell}.name`) : t(`live.cells.${cell}.name`);
  }

  function changeCells(nextCells: CellKey[]): void {
    if (nextCells.length > MAX_CELL_COUNT) {
      showToast({ message: t('live.editor.full', { count: MAX_CELL_COUNT }) });
      return;
    }
    setCells(nextCells);
    saveCells(nextCells);
  }

  return (
    <Sheet
      title={t('live.editor.title', { page: t(`live.pages.${pageName}`) })}
      pinnedContent={<CountdownBar onPress={onClose} />}
      onClose={onClose}
    >
      <Text>{t('live.editor.hint', { count: MAX_CELL_COUNT })}</Text>
      <Grid columnCount={2}>
        {CELL_KEYS.map((cell) => {
          const position = cells.indexOf(cell) + 1;
          const name = getCellName(cell);
          return (
            <ToggleButton
              key={cell}
              label={position > 0 ? t('live.editor.numberedCell', { position, name }) : name}
              accessibilityLabel={name}
              value={position > 0}
              onChange={(isOn) =>
                changeCells(isOn ? [...cells, cell] : cells.filter((other) => other !== cell))
              }
            />
          );
        })}
      </Grid>
      <Button
        variant="secondary"
        size="large"
        label={t('live.editor.reset')}
        onPress={() => changeCells(PAGES[pageName].defaultCells)}
      />
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { useIsLandscape, useIsTallWindow } from '@/hooks/useWindow';
import { createStylesHook, spacing } from '@/theme';

import { LiveCell } from './LiveCell';
import type { Prerequisite } from './liveMetrics';
import { arrangeRows, PAGES, usePageCells, type PageName } from './pages';

export interface PageHandlers {
  onEdit(pageName: PageName): void;
  onPrerequisitePress(prerequisite: Prerequisite): void;
}

const MAX_PORTRAIT_ROW_COUNT = 3;
const MAX_LANDSCAPE_COLUMN_COUNT = 3;
/** The height of a first row that has fewer cells than the last, relative to the other rows. */
const MAIN_ROW_WEIGHT = 1.5;

/** One card that fills a page of the pager. */
export function InstrumentPage({
  pageName,
  onEdit,
  onPrerequisitePress,
}: PageHandlers & { pageName: PageName }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLandscape = useIsLandscape();
  // A short window needs the height for the cells.
  const buttonSize = useIsTallWindow() ? 'large' : 'regular';
  const [cells] = usePageCells(pageName);
  const { icon, action } = PAGES[pageName];
  const title = t(`live.pages.${pageName}`);
  const rows = arrangeRows(
    cells,
    isLandscape ? Math.ceil(cells.length / MAX_LANDSCAPE_COLUMN_COUNT) : MAX_PORTRAIT_ROW_COUNT,
  );
  const hasMainRow = !isLandscape && rows[0].length < rows[rows.length - 1].length;

  const buttons = (
    <View style={styles.buttons}>
      {action && (
        <Button
          variant="plain"
          size={buttonSize}
          label={t(`live.actions.${action}`)}
          onPress={() => onPrerequisitePress(action)}
          style={styles.action}
        />
      )}
      <IconButton
        size={buttonSize}
        icon="options-outline"
        label={t('live.editor.open', { page: title })}
        onPress={() => onEdit(pageName)}
      />
    </View>
  );

  return (
    <Card variant="flush" title={title} icon={icon} accessory={buttons} style={styles.card}>
      <View style={styles.body}>
        <View style={styles.rows}>
          {rows.map((row, rowIndex) => (
            <View
              key={row[0]}
              style={[styles.row, { flex: hasMainRow && rowIndex === 0 ? MAIN_ROW_WEIGHT : 1 }]}
            >
              {row.map((cell) => (
                <View key={cell} style={styles.cell}>
                  <LiveCell cell={cell} onPrerequisitePress={onPrerequisitePress} />
                </View>
              ))}
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flex: 1, marginHorizontal: spacing.md },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  action: { flexShrink: 1, paddingHorizontal: spacing.sm },
  body: { flex: 1 },
  // Absolute, so that the metrics take their size from the page and never the reverse.
  rows: { position: 'absolute', inset: 0, gap: 1, backgroundColor: colors.border },
  row: { flexDirection: 'row', gap: 1 },
  cell: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
}));

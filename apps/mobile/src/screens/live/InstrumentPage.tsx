import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { createStylesHook, spacing } from '@/theme';

import { usePageLayout } from './usePageLayout';

interface InstrumentPageProps {
  title: string;
  icon: IconName;
  /** A button below the rows. */
  action?: ReactNode;
  children: ReactNode;
}

interface CellRowProps {
  /** The row's share of the page's height. */
  weight?: number;
  children: ReactNode;
}

/** One card that fills a page of the pager. Its children are `CellRow`s. */
export function InstrumentPage({
  title,
  icon,
  action,
  children,
}: InstrumentPageProps): ReactElement {
  const styles = useStyles();
  return (
    <Card variant="flush" title={title} icon={icon} style={styles.card}>
      <View style={styles.body}>
        <View style={styles.rows}>{children}</View>
      </View>
      {action ? <View style={styles.action}>{action}</View> : null}
    </Card>
  );
}

export function CellRow({ weight = 1, children }: CellRowProps): ReactElement {
  const styles = useStyles();
  const { isSingleColumn } = usePageLayout();
  const cells = Children.map(children, (cell) => <View style={styles.cell}>{cell}</View>);

  if (isSingleColumn) return <>{cells}</>;
  return <View style={[styles.row, { flex: weight }]}>{cells}</View>;
}

const useStyles = createStylesHook((colors) => ({
  card: { flex: 1, marginHorizontal: spacing.md },
  body: { flex: 1 },
  // Absolute, so that the metrics take their size from the page and never the reverse.
  rows: { position: 'absolute', inset: 0, gap: 1, backgroundColor: colors.border },
  row: { flexDirection: 'row', gap: 1 },
  cell: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  action: { borderTopWidth: 1, borderColor: colors.border },
}));

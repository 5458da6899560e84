import type { Pair } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { DataTable } from '@/components/table/DataTable';

import { COMPARISON_SIDES } from './useComparedSessions';

export interface SideBySideRow {
  label: string;
  /** Formatted, with their units. */
  values: Pair<string>;
}

interface SideBySideCardProps {
  icon: IconName;
  title: string;
  names: Pair<string>;
  rows: SideBySideRow[];
  footnote?: string;
}

/** A longer name would not fit above a column. */
const MAX_HEADING_LENGTH = 10;

/** A table with one column for each session. */
export function SideBySideCard({
  icon,
  title,
  names,
  rows,
  footnote,
}: SideBySideCardProps): ReactElement {
  const { t } = useTranslation();
  const areNamesShort = names.every((name) => name.length <= MAX_HEADING_LENGTH);
  const headings = areNamesShort
    ? names
    : COMPARISON_SIDES.map((side) => t(`compare.session.${side}`));
  return (
    <Card variant="flush" icon={icon} title={title}>
      <DataTable
        columns={headings.map((label) => ({ label }))}
        rows={rows.map((row) => ({ ...row, key: row.label }))}
        footnote={footnote}
      />
    </Card>
  );
}

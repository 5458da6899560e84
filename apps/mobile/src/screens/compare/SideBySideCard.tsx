import type { Pair } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DataTable } from '@/components/DataTable';
import type { IconName } from '@/components/Icon';

import { SIDES } from './useSails';

export interface SideBySideRow {
  label: string;
  /** Formatted, with their units. */
  values: Pair<string>;
}

interface SideBySideCardProps {
  icon: IconName;
  title: string;
  rows: SideBySideRow[];
  footnote?: string;
}

/** A table with one column for each sail. */
export function SideBySideCard({ icon, title, rows, footnote }: SideBySideCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="flush" icon={icon} title={title}>
      <DataTable
        columns={SIDES.map((side) => ({
          label: t(`compare.sail.${side}`),
        }))}
        rows={rows.map((row) => ({ ...row, key: row.label }))}
        footnote={footnote}
      />
    </Card>
  );
}

import type { Pair } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { DataTable } from '@/components/table/DataTable';
import { MISSING_VALUE } from '@/i18n/format';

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

/** Truncates at a word boundary, if there is one. */
function truncateName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_HEADING_LENGTH) return name;
  const spaceIndex = characters.lastIndexOf(' ', MAX_HEADING_LENGTH - 1);
  const endIndex = spaceIndex > 0 ? spaceIndex : MAX_HEADING_LENGTH - 1;
  return `${characters.slice(0, endIndex).join('')}…`;
}

/** A table with one column for each session. It excludes a row that has no values. */
export function SideBySideCard({
  icon,
  title,
  names,
  rows,
  footnote,
}: SideBySideCardProps): ReactElement {
  const { t } = useTranslation();
  const shortNames = names.map(truncateName);
  const headings =
    shortNames[0] === shortNames[1]
      ? COMPARISON_SIDES.map((side) => t(`compare.session.${side}`))
      : shortNames;
  const filledRows = rows.filter(({ values }) => values.some((value) => value !== MISSING_VALUE));
  return (
    <Card variant="flush" icon={icon} title={title}>
      <DataTable
        columns={headings.map((label) => ({ label }))}
        rows={filledRows.map((row) => ({ ...row, key: row.label }))}
        footnote={footnote}
      />
    </Card>
  );
}

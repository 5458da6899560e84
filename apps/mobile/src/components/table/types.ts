import type { Unit } from '@luffline/protocol';

export interface TableColumn {
  label: string;
  unit?: Unit | null;
}

export interface TableRow {
  key: string | number;
  label: string;
  /** A second line below the label. */
  detail?: string;
  /** One formatted value for each column, without its unit. */
  values: string[];
  onPress?(): void;
  isSelected?: boolean;
}

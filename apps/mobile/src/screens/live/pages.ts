import { useStore } from 'zustand';

import type { IconName } from '@/components/Icon';
import { useServices } from '@/hooks/useServices';

import { LIVE_METRIC_KEYS } from './liveMetrics';
import { TACTICS_KEYS } from './tacticsReadings';

export const CELL_KEYS = [
  ...LIVE_METRIC_KEYS,
  ...TACTICS_KEYS,
  'liftHistory',
  'duration',
  'distance',
] as const;
export type CellKey = (typeof CELL_KEYS)[number];

/** More cells are too small to read at arm's length. */
export const MAX_CELL_COUNT = 6;

interface PageDefinition {
  icon: IconName;
  defaultCells: CellKey[];
  /** The input that a button in the page's header opens. */
  action?: 'mark' | 'instruments' | 'level' | 'windDirection';
}

export const PAGE_NAMES = [
  'speed',
  'shifts',
  'mark',
  'wind',
  'targets',
  'helm',
  'heel',
  'session',
] as const;
export type PageName = (typeof PAGE_NAMES)[number];

export const PAGES: Record<PageName, PageDefinition> = {
  speed: {
    icon: 'speedometer-outline',
    defaultCells: ['sog', 'vmg', 'pctPolar', 'heading', 'heel'],
  },
  shifts: {
    icon: 'swap-vertical-outline',
    defaultCells: ['lift', 'liftHistory', 'heading', 'sog'],
  },
  mark: {
    icon: 'location-outline',
    defaultCells: ['markBearing', 'markDistance', 'portLayline', 'starboardLayline'],
    action: 'mark',
  },
  wind: {
    icon: 'wifi-outline',
    defaultCells: ['stw', 'twa', 'tws', 'twd', 'pctPolar'],
    action: 'instruments',
  },
  targets: {
    icon: 'analytics-outline',
    defaultCells: ['pctTargetVmg', 'sog', 'targetSpeed', 'twa', 'targetTwa'],
  },
  helm: { icon: 'compass-outline', defaultCells: ['heading', 'sog'] },
  heel: { icon: 'boat-outline', defaultCells: ['heel', 'trim'], action: 'level' },
  session: {
    icon: 'time-outline',
    defaultCells: ['duration', 'distance', 'twd', 'tws'],
    action: 'windDirection',
  },
};

/** A stored key that this version does not know is ignored. */
function resolveCells(pageName: PageName, storedCells: string[] = []): CellKey[] {
  const cells = storedCells.flatMap((stored) => CELL_KEYS.filter((key) => key === stored));
  return cells.length > 0 ? cells : PAGES[pageName].defaultCells;
}

/** Divides `cells` among at most `maxRowCount` rows. The first rows get the fewer, larger cells. */
export function arrangeRows(cells: CellKey[], maxRowCount: number): CellKey[][] {
  const remainingCells = [...cells];
  const rowCount = Math.min(cells.length, maxRowCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    remainingCells.splice(0, Math.floor(remainingCells.length / (rowCount - rowIndex))),
  );
}

/** Saving an empty list restores the page's default cells. */
export function usePageCells(pageName: PageName): [CellKey[], (cells: CellKey[]) => void] {
  const { preferenceStore } = useServices().recording;
  const storedCells = useStore(preferenceStore, (state) => state.cellsByPage[pageName]);

  function saveCells(cells: CellKey[]): void {
    preferenceStore.setState(({ cellsByPage }) => ({
      cellsByPage: { ...cellsByPage, [pageName]: cells },
    }));
  }

  return [resolveCells(pageName, storedCells), saveCells];
}

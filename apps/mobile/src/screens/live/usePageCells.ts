import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';

import { resolveCells, type CellKey, type PageName } from './pages';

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

import type { ComponentType, ReactElement } from 'react';

export interface PagerProps {
  pageIndex: number;
  onPageChange(pageIndex: number): void;
  children: ReactElement[];
}

/** Fills its parent and shows one child at a time. */
export type PagerComponent = ComponentType<PagerProps>;

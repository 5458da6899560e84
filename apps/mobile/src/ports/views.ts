import type { Position } from '@luffline/core';
import type { ComponentType, ReactElement } from 'react';

/** Each colour is `#RRGGBB`. */
export interface MapColors {
  water: string;
  land: string;
  label: string;
}

export interface MapProps {
  center: Position;
  /** The Web Mercator zoom level: the world is `256 * 2 ** zoomLevel` points wide. */
  zoomLevel: number;
  /** The true bearing that points to the top of the map. */
  upBearingDeg: number;
  colors: MapColors;
  /** May never be called, since the map reports no failure. */
  onTilesLoaded(): void;
}

/** A base map that fills its parent and takes no touches. Tracks are drawn above it. */
export type MapComponent = ComponentType<MapProps>;

export interface PagerProps {
  pageIndex: number;
  onPageChange(pageIndex: number): void;
  children: ReactElement[];
}

/** Fills its parent and shows one child at a time. */
export type PagerComponent = ComponentType<PagerProps>;

import { clampValue } from '@luffline/core';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';

const OVERSCAN_COUNT = 4;

interface GridAxisOptions {
  direction: 'x' | 'y';
  scrollViewRef: RefObject<ScrollView | null>;
  itemCount: number;
  itemSize: number;
  selectedIndex: number | undefined;
}

interface GridAxis {
  /** The items in and near the viewport. */
  renderedIndices: number[];
  handleLayout(event: LayoutChangeEvent): void;
  handleScroll(offset: number): void;
}

/** Virtualises one direction of a grid, and keeps the selected item in view. */
export function useGridAxis({
  direction,
  scrollViewRef,
  itemCount,
  itemSize,
  selectedIndex,
}: GridAxisOptions): GridAxis {
  const windowSize = useWindowDimensions();
  const [layoutSize, handleLayout] = useLayoutSize();
  const viewportSize = (layoutSize ?? windowSize)[direction === 'x' ? 'width' : 'height'];
  const offsetRef = useRef(0);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);

  useEffect(() => {
    if (selectedIndex === undefined) return;
    const maxOffset = selectedIndex * itemSize;
    const minOffset = maxOffset + itemSize - viewportSize;
    const offset = clampValue(offsetRef.current, minOffset, maxOffset);
    scrollViewRef.current?.scrollTo({ [direction]: offset });
  }, [direction, scrollViewRef, itemSize, selectedIndex, viewportSize]);

  const lastVisibleIndex = firstVisibleIndex + Math.ceil(viewportSize / itemSize);
  return {
    renderedIndices: Array.from({ length: itemCount }, (_, index) => index).slice(
      Math.max(0, firstVisibleIndex - OVERSCAN_COUNT),
      lastVisibleIndex + OVERSCAN_COUNT,
    ),
    handleLayout,
    handleScroll(offset) {
      offsetRef.current = offset;
      setFirstVisibleIndex(Math.floor(offset / itemSize));
    },
  };
}

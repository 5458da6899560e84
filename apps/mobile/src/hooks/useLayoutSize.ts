import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, which is null before its first layout, and its `onLayout` handler. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen reports a width of 0.
    if (width > 0) setSize({ width, height });
  }

  return [size, handleLayout];
}

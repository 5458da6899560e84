import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { PagerProps } from '@/ports/views';

/** A swipeable pager that also runs in a browser, where react-native-pager-view does not. */
export function ScrollPager({ pageIndex, onPageChange, children }: PagerProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledPageIndexRef = useRef(0);
  const [size, handleLayout] = useLayoutSize();
  const pageWidth = size?.width ?? 0;

  useEffect(() => {
    if (pageIndex === scrolledPageIndexRef.current) return;
    scrollViewRef.current?.scrollTo({ x: pageIndex * pageWidth, animated: false });
  }, [pageIndex, pageWidth]);

  // A browser has no momentum events, so the page follows the offset.
  const handleScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    if (pageWidth === 0) return;
    scrolledPageIndexRef.current = Math.round(nativeEvent.contentOffset.x / pageWidth);
    if (scrolledPageIndexRef.current !== pageIndex) onPageChange(scrolledPageIndexRef.current);
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onLayout={handleLayout}
      onScroll={handleScroll}
      style={StyleSheet.absoluteFill}
    >
      {children.map((page, index) => (
        <View key={page.key} aria-hidden={index !== pageIndex} style={size}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}

import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import NativePagerView from 'react-native-pager-view';

import type { PagerProps } from '@/ports/views';

export function PagerAdapter({ pageIndex, onPageChange, children }: PagerProps): ReactElement {
  const pagerRef = useRef<NativePagerView>(null);
  const [initialPageIndex] = useState(pageIndex);

  useEffect(() => {
    pagerRef.current?.setPage(pageIndex);
  }, [pageIndex]);

  return (
    <NativePagerView
      ref={pagerRef}
      initialPage={initialPageIndex}
      onPageSelected={(event) => onPageChange(event.nativeEvent.position)}
      style={styles.pager}
    >
      {children.map((page) => (
        // Android flattens a layout-only view, which would make each of its children a page.
        <View key={page.key} collapsable={false}>
          {page}
        </View>
      ))}
    </NativePagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });

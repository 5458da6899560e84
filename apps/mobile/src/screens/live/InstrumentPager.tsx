import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useFontScale, useIsLandscape } from '@/hooks/useWindow';
import { spacing } from '@/theme';

import { InstrumentPage, type PageHandlers } from './InstrumentPage';
import type { PageName } from './pages';

interface InstrumentPagerProps extends PageHandlers {
  pageNames: PageName[];
  pageIndex: number;
  onPageChange(pageIndex: number): void;
}

/** In points at the default text size. With less height, the screen scrolls. */
const MIN_PAGE_HEIGHTS = { portrait: 290, landscape: 190 };

export function InstrumentPager({
  pageNames,
  pageIndex,
  onPageChange,
  ...handlers
}: InstrumentPagerProps): ReactElement {
  const { PagerView } = useServices().ports;
  const orientation = useIsLandscape() ? 'landscape' : 'portrait';
  const minHeight = MIN_PAGE_HEIGHTS[orientation] * useFontScale();
  // A pager keeps its scroll offset in points, so it is remounted when its width or pages change.
  const pagerKey = `${orientation} ${pageNames.length}`;
  return (
    <View style={[styles.pager, { minHeight }]}>
      <PagerView key={pagerKey} pageIndex={pageIndex} onPageChange={onPageChange}>
        {pageNames.map((pageName) => (
          <InstrumentPage key={pageName} pageName={pageName} {...handlers} />
        ))}
      </PagerView>
    </View>
  );
}

// The negative margin cancels the screen's padding.
const styles = StyleSheet.create({ pager: { flex: 1, marginHorizontal: -spacing.md } });

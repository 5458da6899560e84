import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useIsLandscape } from '@/hooks/useWindow';
import { spacing } from '@/theme';

import { InstrumentPage, type PageHandlers } from './InstrumentPage';
import type { PageName } from './pages';
import { usePageLayout } from './usePageLayout';

interface InstrumentPagerProps extends PageHandlers {
  pageNames: PageName[];
  pageIndex: number;
  onPageChange(pageIndex: number): void;
}

export function InstrumentPager({
  pageNames,
  pageIndex,
  onPageChange,
  ...handlers
}: InstrumentPagerProps): ReactElement {
  const { PagerView } = useServices().ports;
  const { minPageHeight } = usePageLayout();
  // A pager keeps its scroll offset in points, so it is remounted when its width or pages change.
  const pagerKey = `${useIsLandscape()} ${pageNames.length}`;
  return (
    <View style={[styles.pager, { minHeight: minPageHeight }]}>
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

import type { Leg, Manoeuvre } from '@luffline/core';
import { router } from 'expo-router';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ProGate } from '@/components/ProGate';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useIsLargeText } from '@/hooks/useWindow';
import { spacing } from '@/theme';

import { DebriefHeadline } from './DebriefHeadline';
import { SummaryTabBar, type SummaryTab } from './SummaryTabBar';
import { getRacingNumber, ManoeuvreRow } from './tabs/manoeuvres/ManoeuvreRow';
import type { SummaryTabProps } from './types';

interface ReportListProps extends SummaryTabProps {
  tab: SummaryTab;
  selectedLeg: Leg | null;
  /** The content above the debrief's headline. */
  overview: ReactNode;
  /** The content between the headline and the tab bar. */
  children: ReactNode;
}

type ReportListItem = 'tabBar' | 'tabPanel' | Manoeuvre;

/** The tab bar's index among the list's children, where the list header is 0. */
const STICKY_INDEXES = [1];

function TabPanel({ tab, ...tabProps }: SummaryTabProps & { tab: SummaryTab }): ReactElement {
  const content = <tab.Content key={tabProps.race?.id} {...tabProps} />;
  return (
    <View role="tabpanel" style={styles.panel}>
      {tab.proFeature ? <ProGate feature={tab.proFeature}>{content}</ProGate> : content}
    </View>
  );
}

/** The whole screen is one list, so that the rows of the Manoeuvres tab are virtualised. */
export function ReportList({
  tab,
  selectedLeg,
  overview,
  children,
  ...tabProps
}: ReportListProps): ReactElement {
  const { session, race } = tabProps;
  const { manoeuvres } = tabProps.report;
  const isLargeText = useIsLargeText();
  const listRef = useRef<FlatList<ReportListItem>>(null);
  const scrollOffsetRef = useRef(0);
  const [listSize, handleListLayout] = useLayoutSize();
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const headerHeight = headerSize?.height ?? 0;
  const selectedLegIndex = selectedLeg?.index;
  const items = useMemo(
    (): ReportListItem[] => ['tabBar', 'tabPanel', ...(tab.key === 'manoeuvres' ? manoeuvres : [])],
    [tab.key, manoeuvres],
  );

  function scrollToTabBar(): void {
    // From further down, an animation would run back through the content of the new tab.
    const animated = scrollOffsetRef.current < headerHeight;
    listRef.current?.scrollToOffset({ offset: headerHeight, animated });
  }

  // These are effects because a link inside a tab also changes the tab and the leg. When it changes
  // both, the second scroll overrides the first.
  const handleTabChange = useEffectEvent(scrollToTabBar);
  useEffect(() => handleTabChange(), [tab.key]);
  useEffect(() => {
    if (selectedLegIndex !== undefined) listRef.current?.scrollToOffset({ offset: 0 });
  }, [selectedLegIndex]);

  function selectTab(key: SummaryTab['key']): void {
    if (key === tab.key) scrollToTabBar();
    else router.setParams({ tab: key });
  }

  function renderItem({ item }: { item: ReportListItem }): ReactElement {
    if (item === 'tabBar') return <SummaryTabBar selectedKey={tab.key} onSelect={selectTab} />;
    if (item === 'tabPanel') return <TabPanel tab={tab} {...tabProps} />;
    return (
      <ManoeuvreRow
        manoeuvre={item}
        number={getRacingNumber(item, manoeuvres)}
        sessionId={session.id}
        raceId={race?.id}
        isFirst={item === manoeuvres[0]}
        isLast={item === manoeuvres.at(-1)}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : String(item.t))}
      ListHeaderComponent={
        <View style={styles.header} onLayout={handleHeaderLayout}>
          {overview}
          <DebriefHeadline {...tabProps} onPress={() => selectTab('debrief')} />
          {children}
        </View>
      }
      // With large text the tab bar has several rows, and would cover much of the screen.
      stickyHeaderIndices={isLargeText ? undefined : STICKY_INDEXES}
      windowSize={5}
      // Android clips by default, which detaches the map and the sticky tab bar.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      onLayout={handleListLayout}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      // A short tab can still scroll to the top, so changing tab never moves the tab bar down.
      contentContainerStyle={{ minHeight: headerHeight + (listSize?.height ?? 0) }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: spacing.md, paddingBottom: spacing.xs },
  panel: { gap: spacing.md, padding: spacing.md },
});

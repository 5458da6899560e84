import type { Leg, Manoeuvre } from '@luffline/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ProGate } from '@/components/ProGate';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useIsLargeText } from '@/hooks/useWindow';
import { getRacingNumber } from '@/i18n/formatManoeuvre';
import { spacing } from '@/theme';

import { DebriefHeadline } from './DebriefHeadline';
import { SummaryTabBar, type SummaryTab } from './SummaryTabBar';
import { ManoeuvreRow } from './tabs/manoeuvres/ManoeuvreRow';
import type { SummaryTabProps } from './types';

interface ReportListProps extends SummaryTabProps {
  tab: SummaryTab;
  selectedLeg: Leg | null;
  /** The content above the debrief's headline. */
  heading: ReactNode;
  /** The content between the headline and the tab bar. */
  children: ReactNode;
}

type ReportListItem = 'tabBar' | 'tabPanel' | Manoeuvre;

/** The tab bar's index among the list's children, where the list header is 0. */
const STICKY_HEADER_INDICES = [1];

function isOutsideRace({ context }: Manoeuvre): boolean {
  return context === 'outsideRace' || context === 'preStart';
}

/** Puts the turns of the races before the others. Each group stays in time order. */
function sortRaceTurnsFirst(manoeuvres: Manoeuvre[]): Manoeuvre[] {
  return [
    ...manoeuvres.filter((turn) => !isOutsideRace(turn)),
    ...manoeuvres.filter(isOutsideRace),
  ];
}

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
  heading,
  children,
  ...tabProps
}: ReportListProps): ReactElement {
  const { session, race } = tabProps;
  const { manoeuvres, legs } = tabProps.report;
  const isLargeText = useIsLargeText();
  const listRef = useRef<FlatList<ReportListItem>>(null);
  const scrollOffsetRef = useRef(0);
  const [listSize, handleListLayout] = useLayoutSize();
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const headerHeight = headerSize?.height ?? 0;
  const isHeaderMeasured = headerHeight > 0;
  const { tab: tabParam } = useLocalSearchParams<{ tab?: string }>();
  const selectedLegIndex = selectedLeg?.index;
  const listedManoeuvres = tab.key === 'manoeuvres' ? sortRaceTurnsFirst(manoeuvres) : [];
  const items: ReportListItem[] = ['tabBar', 'tabPanel', ...listedManoeuvres];

  function scrollToTabBar(): void {
    // From further down, an animation would run back through the content of the new tab.
    const animated = scrollOffsetRef.current < headerHeight;
    listRef.current?.scrollToOffset({ offset: headerHeight, animated });
  }

  // These are effects because a link also changes the tab and the leg. When it changes
  // both, the second scroll overrides the first.
  const handleTabChange = useEffectEvent(scrollToTabBar);
  useEffect(() => {
    if (tabParam !== undefined) handleTabChange();
  }, [tabParam, isHeaderMeasured]);
  useEffect(() => {
    if (selectedLegIndex !== undefined) listRef.current?.scrollToOffset({ offset: 0 });
  }, [selectedLegIndex, isHeaderMeasured]);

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
        legs={legs}
        sessionId={session.id}
        raceId={race?.id}
        isFirst={item === listedManoeuvres[0]}
        isLast={item === listedManoeuvres.at(-1)}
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
          {heading}
          {!selectedLeg && <DebriefHeadline {...tabProps} onPress={() => selectTab('debrief')} />}
          {children}
        </View>
      }
      // With large text the tab bar has several rows, and would cover much of the screen.
      stickyHeaderIndices={isLargeText ? undefined : STICKY_HEADER_INDICES}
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

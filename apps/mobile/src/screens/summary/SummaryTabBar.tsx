import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsPro } from '@/hooks/usePro';
import { createStylesHook, spacing } from '@/theme';

import { SUMMARY_TABS, type SummaryTab } from './tabs/summaryTabs';

type TabKey = SummaryTab['key'];

interface SummaryTabBarProps {
  selectedKey: TabKey;
  onSelect(key: TabKey): void;
}

export function SummaryTabBar({ selectedKey, onSelect }: SummaryTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPro = useIsPro();
  const windowSize = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const [centerOffsets, setCenterOffsets] = useState<Partial<Record<TabKey, number>>>({});
  const [isOverflowing, setIsOverflowing] = useState(false);
  const scrollOffset = Math.max(0, (centerOffsets[selectedKey] ?? 0) - windowSize.width / 2);

  // Centring the selected tab brings its neighbours into view.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  function storeCenterOffset(key: TabKey, { x, width }: LayoutRectangle): void {
    setCenterOffsets((offsets) => ({ ...offsets, [key]: x + width / 2 }));
  }

  function updateOverflow(remainingWidth: number): void {
    setIsOverflowing(remainingWidth > windowSize.width + spacing.md);
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onContentSizeChange={updateOverflow}
        onScroll={({ nativeEvent: { contentSize, contentOffset } }) =>
          updateOverflow(contentSize.width - contentOffset.x)
        }
      >
        {SUMMARY_TABS.map(({ key, proFeature }) => {
          const isSelected = key === selectedKey;
          const isLocked = proFeature !== undefined && !isPro;
          const label = t(`summary.tabs.${key}`);
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={isLocked ? t('summary.tabs.locked', { tab: label }) : label}
              aria-selected={isSelected}
              onPress={() => onSelect(key)}
              onLayout={({ nativeEvent }) => storeCenterOffset(key, nativeEvent.layout)}
              style={styles.tab}
            >
              {isLocked && <Icon name="lock-closed-outline" />}
              <Text variant="strong" color={isSelected ? 'text' : 'secondaryText'}>
                {label}
              </Text>
              {isSelected && <View style={styles.indicator} />}
            </Touchable>
          );
        })}
      </ScrollView>
      {isOverflowing && (
        <View style={styles.overflowButton}>
          <IconButton
            icon="chevron-forward-outline"
            label={t('summary.tabs.more')}
            onPress={() => scrollViewRef.current?.scrollToEnd()}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 48,
    paddingHorizontal: spacing.md,
  },
  overflowButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  indicator: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 0,
    height: 3,
    backgroundColor: colors.primary,
  },
}));

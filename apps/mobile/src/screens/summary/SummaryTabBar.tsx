import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsPro } from '@/hooks/usePro';
import { createStylesHook, spacing } from '@/theme';

import { SUMMARY_TABS, type SummaryTab } from './tabs/summaryTabs';

const ROW_LENGTH = 4;
const TAB_ROWS = [SUMMARY_TABS.slice(0, ROW_LENGTH), SUMMARY_TABS.slice(ROW_LENGTH)];

interface SummaryTabBarProps {
  selectedKey: SummaryTab['key'];
  onSelect(key: SummaryTab['key']): void;
}

/** Two rows, so that every tab is visible without scrolling. Large text wraps them further. */
export function SummaryTabBar({ selectedKey, onSelect }: SummaryTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPro = useIsPro();

  function renderTab({ key, proFeature }: SummaryTab): ReactElement {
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
        style={styles.tab}
      >
        {isLocked && <Icon name="lock-closed-outline" />}
        <Text variant="strongCaption" color={isSelected ? 'text' : 'secondaryText'}>
          {label}
        </Text>
        {isSelected && <View style={styles.indicator} />}
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={styles.bar}>
      {TAB_ROWS.map((tabs) => (
        <View key={tabs[0].key} style={styles.row}>
          {tabs.map(renderTab)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { backgroundColor: colors.background },
  row: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1, borderColor: colors.border },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  indicator: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: 0,
    height: 3,
    backgroundColor: colors.primary,
  },
}));

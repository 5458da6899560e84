import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Tab<Key> {
  key: Key;
  label: string;
  isLocked?: boolean;
}

interface TabBarProps<Key> {
  /** Large text wraps a row further. */
  rows: Tab<Key>[][];
  selectedKey: Key;
  onSelect(key: Key): void;
}

export function TabBar<Key extends string>({
  rows,
  selectedKey,
  onSelect,
}: TabBarProps<Key>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderTab({ key, label, isLocked }: Tab<Key>): ReactElement {
    const isSelected = key === selectedKey;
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
      {rows.map((tabs) => (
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

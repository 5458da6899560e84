import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useWindow';
import { spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Shown before the text, in place of an icon. Large text leaves no room for either. */
  leading?: ReactNode;
  /** Shown after the text, outside the pressable area, so it may be a control. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Makes the row one option of a single choice. */
  isSelected?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  isSelected,
  isDestructive = false,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isOption = isSelected !== undefined;
  const content = (
    <>
      {!isLargeText && leading}
      {!isLargeText && icon && (
        <Icon name={icon} size="standalone" color={isDestructive ? 'error' : 'primary'} />
      )}
      <View style={styles.text}>
        <Text variant="section" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? <Text color="secondaryText">{subtitle}</Text> : null}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={isOption ? 'radio' : 'button'}
          aria-checked={isSelected}
          onPress={onPress}
          style={styles.content}
        >
          {content}
          {isOption && (
            <Icon name={isSelected ? 'radio-button-on' : 'radio-button-off'} color="primary" />
          )}
          {!isOption && !trailing && !isDestructive && <Icon name="chevron-forward" />}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
});

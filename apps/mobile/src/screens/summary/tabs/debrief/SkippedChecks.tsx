import type { CheckName } from '@luffline/core';
import { CHECK_TEXTS } from '@luffline/protocol';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme';

/** One collapsed line, so that missing data is not mistaken for good sailing. */
export function SkippedChecks({ checkNames }: { checkNames: CheckName[] }): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (checkNames.length === 0) return null;
  const texts = checkNames.map((checkName) => CHECK_TEXTS[checkName]);
  return (
    <View style={styles.list}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Text color="secondaryText" style={styles.summary}>
          {t('debrief.skipped', { count: texts.length })}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded &&
        texts.map(({ name, requirement }) => (
          <View key={name} accessible>
            <Text variant="strong">{name}</Text>
            <Text color="secondaryText">{requirement}</Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
});

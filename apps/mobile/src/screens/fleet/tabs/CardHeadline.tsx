import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme';

/** The first row of a card that has no padding. It states the card's result. */
export function CardHeadline({ text }: { text: string }): ReactElement {
  return (
    <Text variant="section" style={styles.headline}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ headline: { padding: spacing.md } });

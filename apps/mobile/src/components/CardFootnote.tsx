import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, spacing } from '@/theme';

import { Text } from './Text';

/** The last row of a card that has no padding. */
export function CardFootnote({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.footnote}>
      <Text variant="caption" color="secondaryText">
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  footnote: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));

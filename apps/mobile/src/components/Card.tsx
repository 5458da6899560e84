import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook, radii, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface CardProps {
  title?: string;
  icon?: IconName;
  /** Shown at the end of the header. */
  accessory?: ReactNode;
  /** `form` pads more, `list` draws a line between its children, and `flush` has no padding. */
  variant?: 'instrument' | 'form' | 'list' | 'flush';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  title,
  icon,
  accessory,
  variant = 'instrument',
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, variant === 'form' && styles.formCard, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          {icon && <Icon name={icon} color="primary" />}
          <Text role="heading" variant="label" color="secondaryText" style={styles.title}>
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {variant === 'list' ? (
        (Children.toArray(children) as ReactElement[]).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))
      ) : (
        <View style={styles[variant]}>{children}</View>
      )}
    </View>
  );
}

/** The first row of a card that has no padding. It states the card's result. */
export function CardHeadline({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <Text variant="section" style={styles.headline}>
      {text}
    </Text>
  );
}

/** The last row of a card that has no padding. */
export function CardFootnote({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.footnote, styles.divider]}>
      <Text variant="caption" color="secondaryText">
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.instrument,
    overflow: 'hidden',
  },
  formCard: { borderRadius: radii.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  instrument: { flexGrow: 1, padding: spacing.md, gap: spacing.md },
  form: { padding: spacing.lg, gap: spacing.lg },
  flush: { flexGrow: 1 },
  headline: { padding: spacing.md },
  footnote: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));

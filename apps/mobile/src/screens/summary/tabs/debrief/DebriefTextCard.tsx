import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createStylesHook, radii, spacing } from '@/theme';

interface DebriefTextCardProps {
  icon: IconName;
  title: string;
  entries: { title?: string; evidence: string; drill?: string }[];
}

/** Renders nothing without `entries`. */
export function DebriefTextCard({
  icon,
  title,
  entries,
}: DebriefTextCardProps): ReactElement | null {
  const styles = useStyles();
  if (entries.length === 0) return null;
  return (
    <Card icon={icon} title={title}>
      {entries.map((entry) => (
        <View key={entry.evidence} style={styles.entry}>
          {entry.title ? (
            <Text role="heading" variant="section">
              {entry.title}
            </Text>
          ) : null}
          <Text>{entry.evidence}</Text>
          {entry.drill ? (
            <View style={styles.drill}>
              <Text>{entry.drill}</Text>
            </View>
          ) : null}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  entry: { gap: spacing.sm },
  drill: {
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.selectedSurface,
  },
}));

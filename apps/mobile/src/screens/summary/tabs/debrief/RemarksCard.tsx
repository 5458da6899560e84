import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createStylesHook, radii, spacing } from '@/theme';

interface RemarksCardProps {
  icon: IconName;
  title: string;
  remarks: { title?: string; evidence: string; drill?: string }[];
}

/** Renders nothing without `remarks`. */
export function RemarksCard({ icon, title, remarks }: RemarksCardProps): ReactElement | null {
  const styles = useStyles();
  if (remarks.length === 0) return null;
  return (
    <Card icon={icon} title={title}>
      {remarks.map((remark) => (
        <View key={remark.evidence} style={styles.remark}>
          {remark.title ? (
            <Text role="heading" variant="section">
              {remark.title}
            </Text>
          ) : null}
          <Text>{remark.evidence}</Text>
          {remark.drill ? (
            <View style={styles.drill}>
              <Text>{remark.drill}</Text>
            </View>
          ) : null}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  remark: { gap: spacing.sm },
  drill: {
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.selectedSurface,
  },
}));

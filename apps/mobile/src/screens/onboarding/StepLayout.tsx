import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Action } from '@/hooks/useAction';
import { createStylesHook, radii, spacing } from '@/theme';

interface StepLayoutProps {
  icon: IconName;
  title: string;
  actionLabel: string;
  action: Action;
  children: ReactNode;
}

export function StepLayout({
  icon,
  title,
  actionLabel,
  action,
  children,
}: StepLayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.icon}>
          <Icon name={icon} size="large" color="primary" />
        </View>
        <Text role="heading" variant="display" align="center">
          {title}
        </Text>
        {children}
      </ScrollView>
      <Button
        label={actionLabel}
        isPending={action.isPending}
        onPress={action.run}
        style={styles.button}
      />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
  icon: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  button: { margin: spacing.lg },
}));

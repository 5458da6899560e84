import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { createStylesHook, radii, spacing } from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const SHORT_TIMEOUT_MS = 4000;
/** For a toast that has an action to press or an error to read. */
const LONG_TIMEOUT_MS = 10_000;

export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, dismissToast } = useStore(useServices().toastStore);

  useEffect(() => {
    if (!toast) return;
    const timeoutMs = toast.action || toast.isError ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timeout = setTimeout(dismissToast, timeoutMs);
    return () => clearTimeout(timeout);
  }, [toast, dismissToast]);

  if (!toast) return null;
  const { message, isError, action } = toast;

  return (
    <View style={[styles.toast, isError && styles.error, { top: insets.top + spacing.sm }]}>
      <Icon
        name={isError ? 'alert-circle-outline' : 'information-circle-outline'}
        color={isError ? 'error' : 'primary'}
      />
      <Text role="alert" aria-live="polite" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="plain"
          label={action.label}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        />
      )}
      <IconButton
        icon="close-outline"
        color="secondaryText"
        label={t('common.dismiss')}
        onPress={dismissToast}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  error: { borderColor: colors.error },
  message: { flex: 1, padding: spacing.sm },
}));

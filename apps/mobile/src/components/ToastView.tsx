import { useSegments } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useServices } from '@/hooks/useServices';
import { useIsLargeText } from '@/hooks/useWindow';
import { createStylesHook, radii, spacing } from '@/theme';

import { CountdownBar } from './ActivityBar';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

// Dimensions of the navigation header, in points.
const BACK_BUTTON_WIDTH = 52;
const HEADER_HEIGHT = 56;

/** Draws the current toast over the header's title, without covering the Back button. */
export function ToastView(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasBackButton = useSegments()[0] !== '(tabs)';
  const isLargeText = useIsLargeText();
  const [layoutSize, handleLayout] = useLayoutSize();
  const { toast, dismissToast } = useStore(useServices().toastStore);
  if (!toast) return null;

  const { message, isError, action } = toast;
  const position = {
    top: insets.top + spacing.xs,
    left: insets.left + (hasBackButton ? BACK_BUTTON_WIDTH : spacing.xs),
    right: insets.right + spacing.xs,
  };
  const coversCountdown = layoutSize !== null && layoutSize.height > HEADER_HEIGHT;

  return (
    <View style={[styles.toast, isError && styles.error, position]}>
      <View style={styles.row} onLayout={handleLayout}>
        <View style={[styles.content, isLargeText && styles.fullWidth]}>
          {isError && <Icon name="alert-circle-outline" color="error" />}
          <Text role="alert" aria-live="polite" style={styles.message}>
            {message}
          </Text>
        </View>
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
      {coversCountdown && <CountdownBar onPress={dismissToast} />}
    </View>
  );
}

const SHORT_TIMEOUT_MS = 4000;
/** For a toast that has an action to press, or an error or a long message to read. */
const LONG_TIMEOUT_MS = 10_000;
const MAX_SHORT_MESSAGE_LENGTH = 80;

/** Shows, announces and dismisses the current toast. Mount it once. */
export function ToastHost(): ReactElement {
  const { toast, dismissToast } = useStore(useServices().toastStore);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const isLongMessage = toast.message.length > MAX_SHORT_MESSAGE_LENGTH;
    const timeoutMs =
      toast.action || toast.isError || isLongMessage ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timeout = setTimeout(dismissToast, timeoutMs);
    return () => clearTimeout(timeout);
  }, [toast, dismissToast]);

  return <ToastView />;
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  error: { borderColor: colors.error },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  content: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
  },
  fullWidth: { flexBasis: '100%' },
  message: { flex: 1 },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToast } from '@/hooks/useToast';
import { spacing, touchTargets } from '@/theme';

import { HoldButton } from './HoldButton';

/**
 * Replaces the screen's controls. A transparent modal leaves the metrics in view, and takes every
 * touch, the back swipe and Android's Back.
 */
export function TouchLock({ onUnlock }: { onUnlock(): void }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const showToast = useToast();
  const hint = t('live.touchLock.hint');

  return (
    <View style={styles.buttonSpace}>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={() => showToast({ message: hint })}
      >
        <View style={[styles.overlay, { paddingBottom: insets.bottom + spacing.md }]}>
          <HoldButton
            variant="primary"
            icon="lock-closed-outline"
            label={t('live.touchLock.unlock')}
            hint={hint}
            onConfirm={onUnlock}
          />
        </View>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  buttonSpace: { height: touchTargets.large },
  overlay: { flex: 1, justifyContent: 'flex-end', padding: spacing.md },
});

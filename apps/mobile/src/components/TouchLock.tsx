import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToast } from '@/hooks/useToast';
import { useIsLandscape } from '@/hooks/useWindow';
import { spacing, touchTargets } from '@/theme';

import { HoldButton } from './HoldButton';
import { SIDE_FOOTER_WIDTH } from './Screen';

/**
 * Replaces the screen's controls. A transparent modal leaves the metrics in view, and takes every
 * touch, the back swipe and Android's Back.
 */
export function TouchLock({ onUnlock }: { onUnlock(): void }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const showToast = useToast();
  const hint = t('live.touchLock.hint');

  return (
    <View style={styles.buttonSpace}>
      <Modal
        transparent
        supportedOrientations={['portrait', 'landscape']}
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={() => showToast({ message: hint })}
      >
        <View
          style={[
            styles.overlay,
            { paddingBottom: insets.bottom + spacing.md, paddingRight: insets.right + spacing.md },
          ]}
        >
          <HoldButton
            variant="primary"
            icon="lock-closed-outline"
            label={t('live.touchLock.unlock')}
            hint={hint}
            onConfirm={onUnlock}
            style={isLandscape && styles.sideButton}
          />
        </View>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  buttonSpace: { height: touchTargets.large },
  sideButton: { alignSelf: 'flex-end', width: SIDE_FOOTER_WIDTH - 2 * spacing.md },
  overlay: { flex: 1, justifyContent: 'flex-end', padding: spacing.md },
});

import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from '@/hooks/useWindow';
import { createStylesHook, radii, spacing } from '@/theme';

import { DiscardConfirmation } from './Confirmation';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ToastView } from './ToastView';
import { Touchable } from './Touchable';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Asks for confirmation before `onClose` is called. */
  hasUnsavedChanges?: boolean;
  /** Stays in view below the header while the content scrolls. */
  pinnedContent?: ReactNode;
  /** Pass false when the content is a virtualised list, which scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A modal dialog that is open while it is mounted. iOS can present only one at a time. */
export function Sheet({
  title,
  onClose,
  hasUnsavedChanges = false,
  pinnedContent,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  function requestClose(): void {
    Keyboard.dismiss();
    // While the confirmation is shown, Back and Close cancel it.
    if (hasUnsavedChanges) setIsConfirmingClose(!isConfirmingClose);
    else onClose();
  }

  return (
    <Modal
      transparent
      supportedOrientations={isLandscape ? ['portrait', 'landscape'] : ['portrait']}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top }]}
      >
        <Touchable aria-hidden tabIndex={-1} style={styles.outside} onPress={requestClose} />
        <View
          aria-modal
          onAccessibilityEscape={requestClose}
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="title" style={styles.title}>
              {isConfirmingClose ? t('common.unsavedChanges.title') : title}
            </Text>
            <IconButton icon="close-outline" label={t('common.close')} onPress={requestClose} />
          </View>
          {pinnedContent}
          {isConfirmingClose && (
            <View style={styles.content}>
              <DiscardConfirmation
                onConfirm={onClose}
                onCancel={() => setIsConfirmingClose(false)}
              />
            </View>
          )}
          <View style={isConfirmingClose ? styles.hidden : styles.body}>
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
      {/* A modal covers the app's own toast. */}
      <ToastView />
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  outside: { flexGrow: 1, minHeight: spacing.xl },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  body: { flexShrink: 1 },
  hidden: { display: 'none' },
  content: { gap: spacing.md, padding: spacing.lg },
}));

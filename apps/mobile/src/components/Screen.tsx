import { useIsFocused, useNavigation } from 'expo-router';
import { useHeaderHeight } from 'expo-router/react-navigation';
import { useLayoutEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape, useIsTabScreen } from '@/hooks/useWindow';
import { createStylesHook, spacing } from '@/theme';

import { CountdownBar, RecordingBar } from './ActivityBar';
import { ProcessingBar } from './ProcessingBar';

interface ScreenProps {
  title: string;
  /** Icon buttons at the end of the header. */
  headerActions?: ReactNode;
  /** Pass false when the content is a virtualised list or fills the screen. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  /** Stays at the bottom, above the keyboard. With `activity`, landscape puts it at the side. */
  footer?: ReactNode;
  /** The activity that this screen shows in full, so that its bar is omitted. */
  activity?: 'recording' | 'countdown';
  children: ReactNode;
}

export const SIDE_FOOTER_WIDTH = 236;

/** The padding of a screen's content, for a list that scrolls by itself. */
export const SCREEN_CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  gap: spacing.md,
  padding: spacing.md,
};

/** The layout of every screen: header, activity bars, safe areas and keyboard avoidance. */
export function Screen({
  title,
  headerActions,
  isScrollable = true,
  scrollViewRef,
  footer,
  activity,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const headerHeight = useHeaderHeight();
  const insets = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();
  const hasSideFooter = useIsLandscape() && activity !== undefined;

  useLayoutEffect(() => {
    const renderActions = (): ReactElement => <View style={styles.actions}>{headerActions}</View>;
    navigation.setOptions({
      headerTitle: title,
      headerRight: headerActions ? renderActions : undefined,
    });
  }, [navigation, title, headerActions, styles]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View
        style={[
          styles.body,
          hasSideFooter && styles.row,
          !isTabScreen && { paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.body}>
          {isFocused && activity !== 'countdown' && <CountdownBar />}
          {isFocused && activity !== 'recording' && <RecordingBar />}
          {isScrollable ? (
            <ScrollView
              ref={scrollViewRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={SCREEN_CONTENT_STYLE}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.body}>{children}</View>
          )}
        </View>
        {isFocused && !hasSideFooter && <ProcessingBar />}
        {footer && !hasSideFooter ? <View style={styles.footer}>{footer}</View> : null}
        {hasSideFooter && (
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.sideFooter}
            contentContainerStyle={styles.sideFooterContent}
          >
            {footer}
          </ScrollView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  actions: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1 },
  row: { flexDirection: 'row' },
  sideFooter: {
    flexGrow: 0,
    width: SIDE_FOOTER_WIDTH,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  sideFooterContent: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
  },
  footer: { gap: spacing.sm, padding: spacing.md, borderTopWidth: 1, borderColor: colors.border },
}));

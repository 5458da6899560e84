import type { Manoeuvre } from '@luffline/core';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme';

import { TrackMap, type TrackMapProps } from './TrackMap';

interface TrackViewProps extends TrackMapProps {
  /** The controls that must stay available below the full-screen map. */
  fullScreenFooter?: ReactNode;
}

function FullScreenMap({
  fullScreenFooter,
  onManoeuvrePress,
  onClose,
  ...mapProps
}: TrackViewProps & { onClose(): void }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  /** The modal would cover the screen that the press opens. */
  function handleManoeuvrePress(manoeuvre: Manoeuvre): void {
    onClose();
    onManoeuvrePress?.(manoeuvre);
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={{
          flex: 1,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
        }}
      >
        <TrackMap
          {...mapProps}
          isFlexible
          isFullScreen
          onManoeuvrePress={onManoeuvrePress && handleManoeuvrePress}
          onToggleFullScreen={onClose}
        />
        {fullScreenFooter}
      </GestureHandlerRootView>
    </Modal>
  );
}

/** A map in a screen's layout, with a button that opens the same map full screen. */
export function TrackView({ fullScreenFooter, ...mapProps }: TrackViewProps): ReactElement {
  const [isFullScreen, setIsFullScreen] = useState(false);
  const openFullScreen = useCallback(() => setIsFullScreen(true), []);
  const closeFullScreen = useCallback(() => setIsFullScreen(false), []);

  return (
    <>
      <TrackMap
        {...mapProps}
        // Boats that the full-screen map covers would double the work of each frame.
        playback={isFullScreen ? undefined : mapProps.playback}
        isFullScreen={false}
        onToggleFullScreen={openFullScreen}
      />
      {isFullScreen && (
        <FullScreenMap
          {...mapProps}
          fullScreenFooter={fullScreenFooter}
          onClose={closeFullScreen}
        />
      )}
    </>
  );
}

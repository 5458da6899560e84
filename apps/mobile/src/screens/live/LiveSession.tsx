import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GpsBadge } from '@/components/GpsBadge';
import { IconButton } from '@/components/IconButton';
import { LocationAccessBanner } from '@/components/LocationAccessBanner';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { TouchLock } from '@/components/TouchLock';
import type { Session } from '@/database/schema';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useCurrentBoat, useLiveState } from '@/hooks/useRecording';
import { useIsLandscape } from '@/hooks/useWindow';
import { spacing } from '@/theme';
import { InstrumentFontScale } from '@/components/InstrumentFontScale';

import { openInstruments, openPolars, openWindEntry } from '../navigation';
import { InstrumentPager } from './InstrumentPager';
import { LevelSheet } from './LevelSheet';
import type { Prerequisite } from './liveMetrics';
import { MarksSheet } from './MarksSheet';
import { MarkWindSheet } from './MarkWindSheet';
import { PageEditorSheet } from './PageEditorSheet';
import { PageIndicator } from './PageIndicator';
import { PAGE_NAMES, type PageName } from './pages';
import { ProblemBanner } from './ProblemBanner';
import { RecorderStatus } from './RecorderStatus';
import { RecordingControls } from './RecordingControls';

type Overlay = 'level' | 'mark' | 'markWind' | 'pageEditor' | 'touchLock';

export function LiveSession({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const hasInstruments = useCurrentBoat((boat) => boat?.instruments?.isEnabled ?? false);
  const hasPolar = useLiveState((state) => state.hasPolar);
  const [pageName, setPageName] = useState<PageName>('speed');
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const isLocked = overlay === 'touchLock';
  const closeOverlay = (): void => setOverlay(null);
  const scrollViewRef = useRef<ScrollView>(null);
  useKeepAwake();

  const pageNames = PAGE_NAMES.filter(
    (name) => (name !== 'wind' || hasInstruments) && (name !== 'targets' || hasPolar),
  );
  const pageProps = {
    pageIndex: Math.max(pageNames.indexOf(pageName), 0),
    onPageChange: (pageIndex: number) => setPageName(pageNames[pageIndex]),
  };

  /** The lock blocks scrolling, and the metrics may have been scrolled out of view. */
  function lockTouches(): void {
    scrollViewRef.current?.scrollTo({ y: 0 });
    setOverlay('touchLock');
  }

  function openPageEditor(editedPageName: PageName): void {
    setPageName(editedPageName);
    setOverlay('pageEditor');
  }

  function openPrerequisite(prerequisite: Prerequisite): void {
    if (prerequisite === 'level' || prerequisite === 'mark') setOverlay(prerequisite);
    else if (prerequisite === 'polar') openPolars(session.boatId);
    else if (prerequisite === 'instruments') openInstruments(session.boatId);
    else openWindEntry(session.id);
  }

  // Outside the scroll view, so that no banner can push it out of view.
  const statusRow = (
    <View style={[styles.statusRow, !isLandscape && styles.inset]}>
      <RecorderStatus />
      <PageIndicator {...pageProps} pageCount={pageNames.length} />
      <IconButton
        size="large"
        icon="lock-closed-outline"
        label={t('live.touchLock.lock')}
        isDisabled={isLocked}
        onPress={lockTouches}
      />
    </View>
  );

  return (
    <Screen
      title={t('live.title')}
      activity="recording"
      isScrollable={false}
      headerActions={
        <View style={styles.inset}>
          <GpsBadge />
        </View>
      }
      footer={
        <InstrumentFontScale>
          {isLandscape && statusRow}
          {isLocked ? (
            <TouchLock onUnlock={closeOverlay} />
          ) : (
            <RecordingControls onMarkWind={() => setOverlay('markWind')} />
          )}
        </InstrumentFontScale>
      }
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[SCREEN_CONTENT_STYLE, !isLandscape && styles.aboveStatusRow]}
      >
        <ProblemBanner />
        <LocationAccessBanner />
        <InstrumentFontScale>
          <InstrumentPager
            {...pageProps}
            pageNames={pageNames}
            onEdit={openPageEditor}
            onPrerequisitePress={openPrerequisite}
          />
        </InstrumentFontScale>
      </ScrollView>
      {!isLandscape && <InstrumentFontScale>{statusRow}</InstrumentFontScale>}
      {overlay === 'level' && <LevelSheet onClose={closeOverlay} />}
      {overlay === 'mark' && <MarksSheet onClose={closeOverlay} />}
      {overlay === 'markWind' && <MarkWindSheet sessionId={session.id} onClose={closeOverlay} />}
      {overlay === 'pageEditor' && <PageEditorSheet pageName={pageName} onClose={closeOverlay} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.md },
  aboveStatusRow: { paddingBottom: 0 },
  statusRow: { flexDirection: 'row', alignItems: 'center' },
});

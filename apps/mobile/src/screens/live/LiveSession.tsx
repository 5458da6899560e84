import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { GpsBadge } from '@/components/GpsBadge';
import { IconButton } from '@/components/IconButton';
import { LocationAccessBanner } from '@/components/LocationAccessBanner';
import { Screen } from '@/components/Screen';
import { TouchLock } from '@/components/TouchLock';
import type { Session } from '@/database/schema';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { spacing } from '@/theme';

import { openPolars, openWindEntry } from '../navigation';
import { InstrumentPager } from './InstrumentPager';
import { LevelSheet } from './LevelSheet';
import type { Prerequisite } from './liveMetrics';
import { MarkWindSheet } from './MarkWindSheet';
import { ProblemBanner } from './ProblemBanner';
import { RecordingControls } from './RecordingControls';

export function LiveSession({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<'level' | 'markWind' | 'touchLock' | null>(null);
  const isLocked = overlay === 'touchLock';
  const closeOverlay = (): void => setOverlay(null);
  const scrollViewRef = useRef<ScrollView>(null);
  useKeepAwake();

  /** The lock blocks scrolling, and with large text the metrics may be out of view. */
  function lockTouches(): void {
    scrollViewRef.current?.scrollTo({ y: 0 });
    setOverlay('touchLock');
  }

  function openPrerequisite(prerequisite: Prerequisite): void {
    if (prerequisite === 'level') setOverlay('level');
    else if (prerequisite === 'polar') openPolars(session.boatId);
    else openWindEntry(session.id);
  }

  return (
    <Screen
      title={t('live.title')}
      activity="recording"
      scrollViewRef={scrollViewRef}
      headerActions={
        <View style={styles.badge}>
          <GpsBadge />
        </View>
      }
      footer={
        isLocked ? (
          <TouchLock onUnlock={closeOverlay} />
        ) : (
          <RecordingControls onMarkWind={() => setOverlay('markWind')} />
        )
      }
    >
      <ProblemBanner />
      <LocationAccessBanner />
      <InstrumentPager
        onPrerequisitePress={openPrerequisite}
        accessory={
          <IconButton
            size="large"
            icon="lock-closed-outline"
            label={t('live.touchLock.lock')}
            isDisabled={isLocked}
            onPress={lockTouches}
          />
        }
      />
      {overlay === 'level' && <LevelSheet onClose={closeOverlay} />}
      {overlay === 'markWind' && <MarkWindSheet sessionId={session.id} onClose={closeOverlay} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ badge: { marginHorizontal: spacing.md } });

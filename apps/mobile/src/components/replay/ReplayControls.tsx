import {
  findNearestByTime,
  findNextManoeuvreT,
  findPreviousManoeuvreT,
  REPLAY_LEAD_IN_MS,
  type Replay,
} from '@luffline/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useFontScale } from '@/hooks/useWindow';
import { formatDuration, formatTime } from '@/i18n/format';
import type { ReplayPlayer } from '@/services/debrief/replayPlayer';
import { createStylesHook, radii, spacing } from '@/theme';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ReplayControlsProps {
  replay: Replay;
  player: ReplayPlayer;
  /** The time that the clock counts from, such as a gun. */
  originT: number;
}

/** In points at the default text size. With less room, the buttons wrap below the clock. */
const MIN_CLOCK_WIDTH = 88;

/** Names the manoeuvre that is under way at `replayT`, or else gives the elapsed time. */
function describeReplayPosition(
  { manoeuvres }: Replay,
  replayT: number,
  originT: number,
  t: TFunction,
): string {
  const manoeuvre = findNearestByTime(manoeuvres, replayT);
  if (!manoeuvre || Math.abs(manoeuvre.t - replayT) > REPLAY_LEAD_IN_MS) {
    const elapsedS = Math.floor((replayT - originT) / 1000);
    const duration = formatDuration(Math.abs(elapsedS));
    return elapsedS < 0 ? t('replay.beforeGun', { duration }) : `+${duration}`;
  }
  const type = t(`common.manoeuvre.${manoeuvre.type}`);
  return manoeuvre.grade ? t('replay.manoeuvre', { type, grade: manoeuvre.grade }) : type;
}

export function ReplayControls({ replay, player, originT }: ReplayControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontScale = useFontScale();
  const { t: replayT, isPlaying, speed } = useStore(player.store);
  const previousT = findPreviousManoeuvreT(replay.manoeuvres, replayT);
  const nextT = findNextManoeuvreT(replay.manoeuvres, replayT);

  return (
    <View style={styles.bar}>
      <View style={[styles.clock, { flexBasis: MIN_CLOCK_WIDTH * fontScale }]}>
        <Text variant="number">{formatTime(replayT, 'preciseTime')}</Text>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {describeReplayPosition(replay, replayT, originT, t)}
        </Text>
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon="play-skip-back-outline"
          label={t('summary.manoeuvre.previous')}
          isDisabled={previousT === null}
          isRepeatable
          onPress={player.seekToPreviousManoeuvre}
        />
        <Touchable
          aria-label={t(isPlaying ? 'replay.pause' : 'replay.play')}
          onPress={isPlaying ? player.pausePlayback : player.startPlayback}
          style={[styles.button, styles.playButton]}
        >
          <Icon name={isPlaying ? 'pause' : 'play'} size="standalone" color="onPrimary" />
        </Touchable>
        <IconButton
          icon="play-skip-forward-outline"
          label={t('summary.manoeuvre.next')}
          isDisabled={nextT === null}
          isRepeatable
          onPress={player.seekToNextManoeuvre}
        />
        <Touchable
          aria-label={t('replay.speedLabel', { speed })}
          isRepeatable
          onPress={player.selectNextSpeed}
          style={styles.button}
        >
          <Text variant="number" color="primary">
            {t('replay.speed', { speed })}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  clock: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 52,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.button,
    borderColor: colors.primary,
  },
  playButton: { minWidth: 60, backgroundColor: colors.primary },
}));

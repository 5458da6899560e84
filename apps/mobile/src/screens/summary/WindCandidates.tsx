import type { TrackVertex } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Grid } from '@/components/Grid';
import { Icon } from '@/components/Icon';
import { TrackThumbnail } from '@/components/sessions/TrackThumbnail';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useUnits } from '@/hooks/useUnits';
import { createStylesHook, radii, spacing } from '@/theme';

/** Two drawings fit side by side on a screen that is 320 points wide. */
const DRAWING_SIZE = 124;
const TRACK_SIZE = 88;

interface WindCandidatesProps {
  vertices: TrackVertex[];
  candidateTwdsDeg: number[];
  onSelect(twdDeg: number): void;
}

/** Draws each possible wind as arrows that blow onto the track, north up, for one tap. */
export function WindCandidates({
  vertices,
  candidateTwdsDeg,
  onSelect,
}: WindCandidatesProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const styles = useStyles();
  return (
    <Grid columnCount={2}>
      {candidateTwdsDeg.map((twdDeg) => {
        const label = t('weather.prompt.candidate', { twd: units.format(twdDeg, 'bearing') });
        return (
          <Touchable
            key={twdDeg}
            aria-label={label}
            style={styles.candidate}
            onPress={() => onSelect(twdDeg)}
          >
            <View style={styles.drawing}>
              <TrackThumbnail vertices={vertices} size={TRACK_SIZE} />
              <View style={[styles.arrows, { transform: [{ rotate: `${twdDeg}deg` }] }]}>
                <Icon name="arrow-down-outline" color="text" />
                <Icon name="arrow-down-outline" color="text" />
              </View>
            </View>
            <Text variant="strong">{label}</Text>
          </Touchable>
        );
      })}
    </Grid>
  );
}

const useStyles = createStylesHook((colors) => ({
  candidate: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.primary,
    backgroundColor: colors.water,
  },
  drawing: {
    width: DRAWING_SIZE,
    height: DRAWING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  arrows: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
}));

import type { SessionWind } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnits } from '@/hooks/useUnits';
import { joinDetails } from '@/i18n/format';
import { createStylesHook, radii, spacing } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';

export type DisplayedWind = Pick<SessionWind, 'twdDeg' | 'twsKn'> & Partial<SessionWind>;

interface WindArrowProps {
  wind: DisplayedWind;
  upBearingDeg: number;
}

/** The arrow points the way that the wind blows. */
export function WindArrow({ wind, upBearingDeg }: WindArrowProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const styles = useStyles();
  const text = joinDetails([
    units.format(wind.twdDeg, 'bearing'),
    wind.twsKn !== null && units.format(wind.twsKn, 'speed', 0),
    wind.source === 'estimated' && t('charts.track.estimated'),
  ]);

  return (
    <View accessible aria-label={t('charts.track.wind', { wind: text })} style={styles.container}>
      <View style={{ transform: [{ rotate: `${wind.twdDeg - upBearingDeg}deg` }] }}>
        <Icon name="arrow-down-outline" color="primary" />
      </View>
      <Text variant="strongCaption" maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 2,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStylesHook, useTheme } from '@/theme';

import { Icon } from '../Icon';
import { SvgLabel } from '../SvgLabel';
import { Touchable } from '../Touchable';

interface MapButtonsProps {
  /** Null for a view that is always north up, which has no compass. */
  upBearingDeg: number | null;
  isNorthUp: boolean;
  isFullScreen: boolean;
  onNorthUpChange(isNorthUp: boolean): void;
  onToggleFullScreen(): void;
}

const FACE_SIZE = 34;

function Compass({ upBearingDeg }: { upBearingDeg: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Svg width={32} height={32} viewBox="-16 -16 32 32">
      <Path
        d="M0 -16L4 -7L0 -9L-4 -7z"
        fill={colors.primary}
        transform={`rotate(${-upBearingDeg})`}
      />
      <SvgLabel
        text={t('charts.track.north')}
        x={0}
        y={0}
        textAnchor="middle"
        fontSize={12}
        fontWeight="700"
        color={colors.primary}
      />
    </Svg>
  );
}

/** The buttons in the top right corner of the map. */
export const MapButtons = memo(function MapButtons({
  upBearingDeg,
  isNorthUp,
  isFullScreen,
  onNorthUpChange,
  onToggleFullScreen,
}: MapButtonsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      {upBearingDeg !== null && (
        <Touchable
          aria-label={isNorthUp ? t('charts.track.windUp') : t('charts.track.northUp')}
          onPress={() => onNorthUpChange(!isNorthUp)}
          style={styles.button}
        >
          <View aria-hidden style={styles.face}>
            <Compass upBearingDeg={upBearingDeg} />
          </View>
        </Touchable>
      )}
      <Touchable
        aria-label={
          isFullScreen ? t('charts.track.closeFullScreen') : t('charts.track.openFullScreen')
        }
        onPress={onToggleFullScreen}
        style={styles.button}
      >
        <View style={styles.face}>
          <Icon name={isFullScreen ? 'close-outline' : 'expand-outline'} color="primary" />
        </View>
      </Touchable>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  buttons: { position: 'absolute', top: 0, right: 2, flexDirection: 'row' },
  button: { alignItems: 'center', justifyContent: 'center' },
  face: {
    width: FACE_SIZE,
    height: FACE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: FACE_SIZE / 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook, spacing, touchTargets } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface CameraButtonProps {
  /** The name of the selected camera option. */
  name: string;
  onPress(): void;
}

const PILL_HEIGHT = 34;

/** Sits on the map, below its other buttons. */
export function CameraButton({ name, onPress }: CameraButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('replay.camera.label', { name })}
      isRepeatable
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.pill}>
        <Icon name="videocam-outline" color="primary" />
        <Text
          variant="strongCaption"
          color="primary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.name}
        >
          {name}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    position: 'absolute',
    top: touchTargets.regular,
    right: spacing.sm - 1,
    maxWidth: '50%',
  },
  pill: {
    height: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: PILL_HEIGHT / 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
}));

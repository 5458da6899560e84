import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLandscape } from '@/hooks/useWindow';
import { createStylesHook, spacing, touchTargets } from '@/theme';

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
  onPageChange(pageIndex: number): void;
}

const DOT_SIZE = 8;

/**
 * A pager's dots, or its page number where they do not fit.
 * A press turns the page, because a wet screen often misreads a swipe.
 */
export function PageIndicator({
  pageIndex,
  pageCount,
  onPageChange,
}: PageIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLandscape = useIsLandscape();
  const position = { pageNumber: pageIndex + 1, pageCount };
  return (
    <Touchable
      isRepeatable
      aria-label={t('live.pages.next')}
      aria-valuetext={t('live.pages.position', position)}
      onPress={() => onPageChange((pageIndex + 1) % pageCount)}
      style={styles.indicator}
    >
      {isLandscape ? (
        <Text variant="strong" color="primary">
          {t('live.pages.shortPosition', position)}
        </Text>
      ) : (
        Array.from({ length: pageCount }, (_, index) => (
          <View key={index} style={[styles.dot, index === pageIndex && styles.activeDot]} />
        ))
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: touchTargets.large,
    paddingHorizontal: spacing.sm,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.secondaryText,
  },
  activeDot: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

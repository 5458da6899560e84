import type { ExcludedPeriod } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatMinutes } from '@/i18n/formatLeg';
import { openRaces } from '@/screens/navigation';
import { createStylesHook, spacing } from '@/theme';

interface ExcludedTimeRowProps {
  sessionId: string;
  periods: ExcludedPeriod[];
}

/** States how much time the totals exclude, and opens the screen that corrects it. */
export function ExcludedTimeRow({ sessionId, periods }: ExcludedTimeRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const durationMs = periods.reduce((sumMs, { startT, endT }) => sumMs + endT - startT, 0);
  return (
    <Touchable onPress={() => openRaces(sessionId)} style={styles.row}>
      <Text color="secondaryText" style={styles.text}>
        {t('races.periods.total', { duration: formatMinutes(durationMs / 1000, t) })}
      </Text>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1 },
}));

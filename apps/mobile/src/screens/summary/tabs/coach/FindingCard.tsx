import type { FindingLink, LinkedFinding } from '@luffline/core';
import { describeFinding, formatLoss } from '@luffline/protocol';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatTime } from '@/i18n/format';
import { createStylesHook, MONOSPACE_FONT, radii, spacing } from '@/theme';

interface FindingCardProps extends LinkedFinding {
  onOpenLink(link: FindingLink): void;
}

function formatLinkLabel(link: FindingLink, t: TFunction): string {
  switch (link.target) {
    case 'leg':
      return t('coach.findings.showLeg', { number: link.legIndex + 1 });
    case 'manoeuvre':
      return t(`coach.findings.showManoeuvre.${link.type}`, { time: formatTime(link.t, 'time') });
    case 'start':
      return t('coach.findings.showStart');
  }
}

export function FindingCard({ finding, link, onOpenLink }: FindingCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, evidence, practice } = describeFinding(finding);
  const loss = formatLoss(finding);
  return (
    <Card variant="list">
      <View style={styles.body}>
        <View style={styles.header}>
          <Text role="heading" variant="section" style={styles.title}>
            {title}
          </Text>
          <Text
            variant="title"
            aria-label={t('coach.findings.lossLabel', { loss })}
            style={styles.loss}
          >
            {t('coach.findings.loss', { loss })}
          </Text>
        </View>
        <Text>{evidence}</Text>
        <View style={styles.practice}>
          <Text variant="label">{t('coach.findings.practice')}</Text>
          <Text>{practice}</Text>
        </View>
      </View>
      <Touchable onPress={() => onOpenLink(link)} style={styles.link}>
        <Text variant="strong" color="primary" style={styles.linkLabel}>
          {formatLinkLabel(link, t)}
        </Text>
        <Icon name="chevron-forward" color="primary" />
      </Touchable>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  body: { gap: spacing.sm, padding: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
  loss: { fontFamily: MONOSPACE_FONT },
  practice: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.selectedSurface,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  linkLabel: { flex: 1 },
}));

import type { CheckName } from '@luffline/core';
import { CHECK_TEXTS } from '@luffline/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

const OUTCOMES = {
  passed: { icon: 'checkmark-circle-outline', textKey: 'noFault' },
  skipped: { icon: 'help-circle-outline', textKey: 'requirement' },
} as const;

interface ChecksCardProps {
  outcome: keyof typeof OUTCOMES;
  checkNames: CheckName[];
}

/** Lists checks that gave no finding, so that missing data is not mistaken for good sailing. */
export function ChecksCard({ outcome, checkNames }: ChecksCardProps): ReactElement | null {
  const { t } = useTranslation();
  if (checkNames.length === 0) return null;
  const { icon, textKey } = OUTCOMES[outcome];
  return (
    <Card icon={icon} title={t(`coach.checks.${outcome}`)}>
      {checkNames.map((checkName) => (
        <View key={checkName} accessible>
          <Text variant="strong">{CHECK_TEXTS[checkName].name}</Text>
          <Text color="secondaryText">{CHECK_TEXTS[checkName][textKey]}</Text>
        </View>
      ))}
    </Card>
  );
}

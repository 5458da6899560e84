import { selectLargestLosses, type LegLoss } from '@luffline/core';
import { describeLegCauses, formatLegLabel } from '@luffline/protocol';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { findMaxCostS, LossBar } from '@/components/LossBar';

import { selectLeg } from '../../summaryNavigation';

const MAX_INITIAL_LEG_COUNT = 8;

export function LegLossesCard({ legs }: { legs: LegLoss[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const listedLegs = isExpanded ? legs : selectLargestLosses(legs, MAX_INITIAL_LEG_COUNT);
  const maxS = findMaxCostS(listedLegs);
  return (
    <Card variant="flush" icon="git-commit-outline" title={t('debrief.legs.title')}>
      {listedLegs.map((leg) => (
        <LossBar
          key={leg.index}
          name={formatLegLabel(leg)}
          detail={describeLegCauses(leg)}
          cost={leg}
          maxS={maxS}
          onPress={() => selectLeg(leg.index)}
        />
      ))}
      {listedLegs.length < legs.length && (
        <Button
          variant="plain"
          label={t('debrief.legs.showAll', { count: legs.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

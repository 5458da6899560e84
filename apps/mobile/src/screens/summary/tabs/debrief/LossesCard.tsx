import { selectCauseEvents, type DebriefWithEvents, type LossCause } from '@luffline/core';
import { CAUSE_NAMES, describeLossDetail, describeReference, formatCost } from '@luffline/protocol';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { CardFootnote } from '@/components/CardFootnote';
import { findMaxCostS, LossBar } from '@/components/LossBar';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import type { SummaryTabProps } from '../../types';
import { LossEvents } from './LossEvents';

/** The losses as ranked bars. A press opens one, with its costliest moments on a map. */
export function LossesCard({
  debrief,
  events,
  ...tabProps
}: SummaryTabProps & DebriefWithEvents): ReactElement {
  const { t } = useTranslation();
  const [expandedCause, setExpandedCause] = useState<LossCause | null>(null);
  const { losses, gains, total, reference } = debrief;
  const maxS = findMaxCostS([...losses, ...gains]);
  const totalText = t(`debrief.losses.${total.lostS < 0 ? 'totalGained' : 'totalLost'}`, { cost: formatCost(total) });
  return (
    <Card variant="flush" icon="stopwatch-outline" title={t('debrief.losses.title')}>
      {losses.map((loss) => {
        const isExpanded = loss.cause === expandedCause;
        return (
          <View key={loss.cause}>
            <LossBar
              name={CAUSE_NAMES[loss.cause]}
              cost={loss}
              maxS={maxS}
              isExpanded={isExpanded}
              onPress={() => setExpandedCause(isExpanded ? null : loss.cause)}
            />
            {isExpanded && (
              <View style={styles.detail}>
                <Text>{describeLossDetail(loss, reference)}</Text>
                <LossEvents {...tabProps} events={selectCauseEvents(events, loss.cause)} />
              </View>
            )}
          </View>
        );
      })}
      {gains.map((gain) => (<LossBar key={gain.cause} name={CAUSE_NAMES[gain.cause]} cost={gain} maxS={maxS} />))}
      <CardFootnote text={`${totalText} ${describeReference(reference)}`} />
    </Card>
  );
}

const styles = StyleSheet.create({
  detail: { gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
});

import { mayBeLulls, selectCauseEvents, type DebriefWithEvents, type Loss } from '@luffline/core';
import { CAUSE_NAMES, describeLossDetail } from '@luffline/protocol';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CardFootnote } from '@/components/Card';
import { findMaxCostS, LossBar } from '@/components/LossBar';
import { Text } from '@/components/Text';
import { describeTotal } from '@/i18n/formatDebrief';
import { spacing } from '@/theme';

import type { SummaryTabProps } from '../../types';
import { LossEvents } from './LossEvents';

interface ExpandableLossProps {
  loss: Loss;
  detail?: string;
  maxS: number;
  children: ReactNode;
}

function ExpandableLoss({ loss, detail, maxS, children }: ExpandableLossProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <LossBar
        name={CAUSE_NAMES[loss.cause]}
        detail={detail}
        cost={loss}
        maxS={maxS}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <View style={styles.detail}>{children}</View>}
    </>
  );
}

/** The losses as ranked bars. A press expands one, with its largest events on a map. */
export function LossesCard({
  debrief,
  events,
  ...tabProps
}: SummaryTabProps & DebriefWithEvents): ReactElement {
  const { t } = useTranslation();
  const { losses, gains, reference } = debrief;
  const maxS = findMaxCostS([...losses, ...gains]);
  return (
    <Card variant="flush" icon="stopwatch-outline" title={t('debrief.losses.title')}>
      {losses.map((loss) => (
        <ExpandableLoss
          key={loss.cause}
          loss={loss}
          detail={mayBeLulls(loss, reference) ? t('debrief.losses.mayBeLulls') : undefined}
          maxS={maxS}
        >
          <Text>{describeLossDetail(loss, reference)}</Text>
          <LossEvents {...tabProps} events={selectCauseEvents(events, loss.cause)} />
        </ExpandableLoss>
      ))}
      {gains.map((gain) => (
        <LossBar key={gain.cause} name={CAUSE_NAMES[gain.cause]} cost={gain} maxS={maxS} />
      ))}
      <CardFootnote text={describeTotal(debrief, t)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  detail: { gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
});

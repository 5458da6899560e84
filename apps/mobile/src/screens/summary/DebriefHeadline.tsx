import { describeHeadline } from '@luffline/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useDebrief } from '@/hooks/useDebrief';
import { useIsPro } from '@/hooks/usePro';

import type { SummaryTabProps } from './types';

/** One sentence on what cost most. */
export function DebriefHeadline({
  session,
  report,
  onPress,
}: SummaryTabProps & { onPress(): void }): ReactElement | null {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const { debrief } = useDebrief(session.id, report);
  const title = describeHeadline(debrief, isPro ? 'pro' : 'free');
  if (!title) return null;
  return (
    <Card variant="flush">
      <ListRow
        icon="stopwatch-outline"
        title={title}
        subtitle={t('debrief.open')}
        onPress={onPress}
      />
    </Card>
  );
}

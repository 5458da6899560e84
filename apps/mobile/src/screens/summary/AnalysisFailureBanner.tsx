import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useServices } from '@/hooks/useServices';

export function AnalysisFailureBanner(): ReactElement {
  const { t } = useTranslation();
  const { processor } = useServices().sessions;
  return (
    <Banner
      tone="error"
      title={t('summary.status.failed.title')}
      message={t('summary.status.failed.message')}
    >
      <Button label={t('common.retry')} onPress={processor.retryFailedSessions} />
    </Banner>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

export function NoServerBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="info"
      title={t('account.noServer.title')}
      message={t('account.noServer.message')}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useServices } from '@/hooks/useServices';

export function ClassRulesNote(): ReactElement | null {
  const { t } = useTranslation();
  const { preferenceStore } = useServices().start;
  const hasReadNote = useStore(preferenceStore, (state) => state.hasReadClassRulesNote);

  if (hasReadNote) return null;
  return (
    <Banner tone="info" title={t('start.classRules.title')} message={t('start.classRules.message')}>
      <Button
        variant="secondary"
        size="large"
        label={t('start.classRules.dismiss')}
        onPress={() => preferenceStore.setState({ hasReadClassRulesNote: true })}
      />
    </Banner>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';

import { openWindEntry } from '../navigation';
import type { SummaryTabProps } from './types';

/** Asks for a missing wind, or for confirmation of an estimated one. */
export function WindPrompt({
  session,
  report: { wind },
}: Omit<SummaryTabProps, 'race'>): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const { weather } = useServices();
  const editWind = (): void => openWindEntry(session.id);
  const confirmAction = useAction((twdDeg: number) =>
    weather.wind.saveWind(session.id, { twdDeg, twsKn: null }),
  );

  if (wind === null) {
    return (
      <Banner
        tone="info"
        title={t('summary.windPrompt.missingTitle')}
        message={t('summary.windPrompt.missingMessage')}
      >
        <Button label={t('summary.windPrompt.set')} onPress={editWind} />
      </Banner>
    );
  }
  if (wind.source !== 'estimated') return null;

  return (
    <Banner
      tone="info"
      title={t('summary.windPrompt.estimatedTitle', { twd: units.format(wind.twdDeg, 'bearing') })}
      message={t('summary.windPrompt.estimatedMessage')}
    >
      <Grid columnCount={2}>
        <Button
          label={t('summary.windPrompt.confirm')}
          onPress={() => confirmAction.run(wind.twdDeg)}
        />
        <Button variant="secondary" label={t('common.edit')} onPress={editWind} />
      </Grid>
    </Banner>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';
import { useUndoableWindEdit } from '@/hooks/useWind';

import { openWindEntry } from '../navigation';
import type { SummaryTabProps } from './types';
import { WindCandidates } from './WindCandidates';

/** Asks for a missing wind, for a choice of two, or for confirmation of an estimated one. */
export function WindPrompt({
  session,
  report: { wind, candidateTwdsDeg, vertices },
}: Omit<SummaryTabProps, 'race'>): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const { weather } = useServices();
  const runEdit = useUndoableWindEdit(session.id);
  const editWind = (): void => openWindEntry(session.id);
  const saveAction = useAction((twdDeg: number) =>
    runEdit(t('weather.entry.saved'), () =>
      weather.wind.saveWind(session.id, { twdDeg, twsKn: null }),
    ),
  );

  if (wind?.source === 'estimated') {
    return (
      <Banner
        tone="info"
        title={t('weather.prompt.estimatedTitle', { twd: units.format(wind.twdDeg, 'bearing') })}
        message={t('weather.prompt.estimatedMessage')}
      >
        <Grid columnCount={2}>
          <Button label={t('weather.prompt.confirm')} onPress={() => saveAction.run(wind.twdDeg)} />
          <Button variant="secondary" label={t('common.edit')} onPress={editWind} />
        </Grid>
      </Banner>
    );
  }
  if (wind) return null;

  const title = t('weather.prompt.missingTitle');
  if (candidateTwdsDeg.length === 0) {
    return (
      <Banner tone="info" title={title} message={t('weather.prompt.missingMessage')}>
        <Button label={t('weather.prompt.set')} onPress={editWind} />
      </Banner>
    );
  }
  return (
    <Banner tone="info" title={title} message={t('weather.prompt.candidatesMessage')}>
      <WindCandidates
        vertices={vertices}
        candidateTwdsDeg={candidateTwdsDeg}
        onSelect={saveAction.run}
      />
      <Button variant="secondary" label={t('weather.prompt.setOther')} onPress={editWind} />
    </Banner>
  );
}

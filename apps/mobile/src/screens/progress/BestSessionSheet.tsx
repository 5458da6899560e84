import type { BandProgress, BandResult } from '@luffline/core';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SessionRow } from '@/components/sessions/SessionRow';
import { Sheet } from '@/components/Sheet';
import { useSession } from '@/hooks/useSession';
import { useUnits } from '@/hooks/useUnits';

import { formatBandName } from './formatProgress';

interface BestSessionSheetProps extends BandProgress {
  best: BandResult;
  onClose(): void;
}

export function BestSessionSheet(props: BestSessionSheetProps): ReactElement {
  const { band, results, best, previousBest, onClose } = props;
  const { t } = useTranslation();
  const units = useUnits();
  const bestSession = useSession(best.session.id);
  const latestResult = results[results.length - 1];
  const isLatestBest = latestResult === best;

  function closeAndNavigate(href: Href): void {
    onClose();
    router.navigate(href);
  }

  return (
    <Sheet
      title={t('progress.records.sheetTitle', { band: formatBandName(band, t, units) })}
      onClose={onClose}
    >
      {isLatestBest && previousBest && (
        <Banner tone="success" message={t('progress.records.isLatest')} />
      )}
      {bestSession && (
        <Card variant="list">
          <SessionRow session={bestSession} />
        </Card>
      )}
      <Button
        label={t('progress.records.open')}
        onPress={() => closeAndNavigate(`/sessions/${best.session.id}`)}
      />
      {previousBest && (
        <Button
          variant="secondary"
          icon="git-compare-outline"
          label={t(isLatestBest ? 'progress.records.comparePrevious' : 'progress.records.compare')}
          onPress={() =>
            closeAndNavigate(
              `/compare?first=${latestResult.session.id}&second=${previousBest.session.id}`,
            )
          }
        />
      )}
    </Sheet>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useGpxImport } from '@/components/gpxImport/useGpxImport';
import { Grid } from '@/components/Grid';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SessionList } from '@/components/sessions/SessionList';
import { useIsPro } from '@/hooks/usePro';
import { useSessions } from '@/hooks/useSession';

import { openSummary } from '../navigation';

export function SessionsScreen(): ReactElement {
  const { t } = useTranslation();
  const sessions = useSessions();
  const isPro = useIsPro();
  const gpxImport = useGpxImport(openSummary);

  return (
    <Screen
      title={t('sessions.title')}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="trash-outline"
          label={t('sessions.deleted.title')}
          onPress={() => router.navigate('/recently-deleted')}
        />
      }
      footer={
        <Grid columnCount={2}>
          <Button
            variant="secondary"
            icon="download-outline"
            label={t('sessions.import.action')}
            onPress={gpxImport.pickFile}
          />
          <Button
            variant="secondary"
            icon={isPro ? 'git-compare-outline' : 'lock-closed-outline'}
            label={t('sessions.compare')}
            onPress={() => router.navigate('/compare')}
          />
        </Grid>
      }
    >
      <SessionList sessions={sessions} onPress={openSummary} />
      {gpxImport.sheet}
    </Screen>
  );
}

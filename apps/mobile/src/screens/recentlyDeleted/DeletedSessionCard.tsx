import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Grid } from '@/components/Grid';
import { SessionRow } from '@/components/sessions/SessionRow';
import type { Session } from '@/database/schema';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { countDaysUntilPurge } from '@/services/sessions/purge';
import { spacing } from '@/theme';

export function DeletedSessionCard({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { ports, sessions } = useServices();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const nowMs = ports.clock.getTimeMs();
  const dayCount = countDaysUntilPurge(session.deletedAt ?? nowMs, nowMs);

  const purgeAction = useAction(() => sessions.library.purgeSession(session.id));
  const restoreAction = useAction(() => {
    sessions.library.restoreSession(session.id);
    showToast({ message: t('sessions.deleted.restored', { name: session.name }) });
  });

  return (
    <Card
      variant="flush"
      icon="hourglass-outline"
      title={t('sessions.deleted.daysLeft', { count: dayCount })}
    >
      <SessionRow session={session} />
      <View style={styles.actions}>
        <Grid columnCount={2}>
          <Button label={t('sessions.deleted.restore')} onPress={restoreAction.run} />
          <Button
            variant="secondary"
            label={t('sessions.deleted.purge')}
            onPress={() => setIsConfirming(true)}
          />
        </Grid>
      </View>
      {isConfirming && (
        <ConfirmSheet
          title={t('sessions.deleted.purgeTitle')}
          message={t('sessions.deleted.purgeMessage', { name: session.name })}
          confirmLabel={t('common.delete')}
          onConfirm={purgeAction.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { padding: spacing.md, paddingTop: spacing.xs } });

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState } from '@/components/EmptyState';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { Session } from '@/database/schema';
import { useAction } from '@/hooks/useAction';
import { useOwnBoats } from '@/hooks/useBoats';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';

import { DeletedSessionCard } from './DeletedSessionCard';

function PurgeAllButton({ sessions }: { sessions: Session[] }): ReactElement {
  const { t } = useTranslation();
  const { library } = useServices().sessions;
  const [isConfirming, setIsConfirming] = useState(false);
  const ownBoatIds = useOwnBoats().map(({ id }) => id);
  const purgeAction = useAction(() => {
    for (const { id } of sessions) library.purgeSession(id);
  });
  const ownCount = sessions.filter(({ boatId }) => ownBoatIds.includes(boatId)).length;
  // The sailor's own session is easily missed in a list of rivals' sessions.
  const messageKey =
    ownCount > 0 && ownCount < sessions.length ? 'purgeMixedMessage' : 'purgeAllMessage';

  return (
    <>
      <Button
        variant="secondary"
        icon="trash-outline"
        label={t('sessions.deleted.purgeAll')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('sessions.deleted.purgeTitle')}
          message={t(`sessions.deleted.${messageKey}`, { count: sessions.length, ownCount })}
          confirmLabel={t('common.delete')}
          onConfirm={purgeAction.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const deletedSessions = useQuery(({ sessions }) => sessions.listDeletedSessions(), []);

  return (
    <Screen
      title={t('sessions.deleted.title')}
      isScrollable={false}
      footer={deletedSessions.length > 1 && <PurgeAllButton sessions={deletedSessions} />}
    >
      {deletedSessions.length === 0 ? (
        <EmptyState
          icon="trash-outline"
          title={t('sessions.deleted.emptyTitle')}
          message={t('sessions.deleted.retention')}
        />
      ) : (
        <FlatList
          data={deletedSessions}
          contentContainerStyle={SCREEN_CONTENT_STYLE}
          ListHeaderComponent={<Text color="secondaryText">{t('sessions.deleted.retention')}</Text>}
          renderItem={({ item }) => <DeletedSessionCard session={item} />}
        />
      )}
    </Screen>
  );
}

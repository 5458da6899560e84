import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useQuery } from '@/hooks/useQuery';

import { DeletedSessionCard } from './DeletedSessionCard';

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const deletedSessions = useQuery(({ sessions }) => sessions.listDeletedSessions(), []);

  return (
    <Screen title={t('sessions.deleted.title')} isScrollable={false}>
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

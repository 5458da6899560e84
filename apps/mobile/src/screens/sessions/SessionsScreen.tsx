import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Input } from '@/components/forms/Input';
import { Grid } from '@/components/Grid';
import { IconButton } from '@/components/IconButton';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { SessionRow } from '@/components/SessionRow';
import type { Boat, Session } from '@/database/schema';
import { useBoats } from '@/hooks/useBoats';
import { useSessions } from '@/hooks/useSession';

import { useGpxImport } from '../gpxImport/useGpxImport';

/** A shorter list fits on about one screen. */
const MIN_SEARCHABLE_SESSION_COUNT = 8;

function filterSessions(sessions: Session[], boats: Boat[], searchText: string): Session[] {
  const matchesName = ({ name }: { name: string }): boolean =>
    name.toLowerCase().includes(searchText.trim().toLowerCase());
  const matchingBoatIds = new Set(boats.filter(matchesName).map((boat) => boat.id));
  return sessions.filter((session) => matchesName(session) || matchingBoatIds.has(session.boatId));
}

export function SessionsScreen(): ReactElement {
  const { t } = useTranslation();
  const sessions = useSessions();
  const boats = useBoats();
  const gpxImport = useGpxImport();
  const [searchText, setSearchText] = useState('');
  const isSearchable = sessions.length >= MIN_SEARCHABLE_SESSION_COUNT || searchText !== '';
  const emptyKey = sessions.length === 0 ? 'empty' : 'noMatch';

  return (
    <Screen
      title={t('sessions.title')}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="trash-outline"
          label={t('sessions.deleted.title')}
          onPress={() => router.push('/recently-deleted')}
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
            icon="git-compare-outline"
            label={t('sessions.compare')}
            onPress={() => router.push('/compare')}
          />
        </Grid>
      }
    >
      <FlatList
        data={filterSessions(sessions, boats, searchText)}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          isSearchable ? (
            <Input
              aria-label={t('sessions.search')}
              placeholder={t('sessions.search')}
              inputMode="search"
              autoCorrect={false}
              clearButtonMode="while-editing"
              value={searchText}
              onChangeText={setSearchText}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="list-outline"
            title={t(`sessions.${emptyKey}.title`)}
            message={t(`sessions.${emptyKey}.message`)}
          />
        }
        renderItem={({ item }) => (
          <Card variant="list">
            <SessionRow session={item} onPress={() => router.push(`/sessions/${item.id}`)} />
          </Card>
        )}
      />
      {gpxImport.sheet}
    </Screen>
  );
}

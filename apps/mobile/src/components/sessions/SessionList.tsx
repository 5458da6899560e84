import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { Boat, Session } from '@/database/schema';
import { useBoats } from '@/hooks/useBoats';

import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Input } from '../forms/Input';
import { SCREEN_CONTENT_STYLE } from '../Screen';
import { SessionRow } from './SessionRow';

interface SessionListProps {
  sessions: Session[];
  /** Returns a heading for the session's card. */
  getHeading?(session: Session): string | undefined;
  onPress(sessionId: string): void;
}

/** A shorter list fits on about one screen. */
const MIN_SEARCHABLE_SESSION_COUNT = 8;

function filterSessions(sessions: Session[], boats: Boat[], searchText: string): Session[] {
  const matchesName = ({ name }: { name: string }): boolean =>
    name.toLowerCase().includes(searchText.trim().toLowerCase());
  const matchingBoatIds = new Set(boats.filter(matchesName).map((boat) => boat.id));
  return sessions.filter((session) => matchesName(session) || matchingBoatIds.has(session.boatId));
}

/** A virtualised list that can be searched by session name or boat name. */
export function SessionList({ sessions, getHeading, onPress }: SessionListProps): ReactElement {
  const { t } = useTranslation();
  const boats = useBoats();
  const [searchText, setSearchText] = useState('');
  const isSearchable = sessions.length >= MIN_SEARCHABLE_SESSION_COUNT || searchText !== '';
  const emptyKey = sessions.length === 0 ? 'empty' : 'noMatch';

  return (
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
        <Card variant="list" title={getHeading?.(item)}>
          <SessionRow session={item} onPress={() => onPress(item.id)} />
        </Card>
      )}
    />
  );
}

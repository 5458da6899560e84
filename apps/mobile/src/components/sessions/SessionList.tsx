import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Session } from '@/database/schema';
import { useQuery } from '@/hooks/useQuery';
import { spacing } from '@/theme';

import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Input } from '../forms/Input';
import { SCREEN_CONTENT_STYLE } from '../Screen';
import { searchSessions } from './searchSessions';
import { SessionRow } from './SessionRow';

interface SessionListProps {
  sessions: Session[];
  /** Shown above the search field. */
  header?: ReactNode;
  /** Returns a heading for the session's card. */
  getHeading?(session: Session): string | undefined;
  onPress(sessionId: string): void;
}

/** A virtualised list that can be searched by name, boat and notes. */
export function SessionList({
  sessions,
  header,
  getHeading,
  onPress,
}: SessionListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = useQuery(
    ({ boats, sessionNotes }) =>
      searchSessions(sessions, searchText, {
        boats: boats.listBoats(),
        listNotes: sessionNotes.listRecords,
      }),
    [searchText, ...sessions.map(({ id }) => id)],
  );
  const emptyKey = sessions.length === 0 ? 'empty' : 'noMatch';

  return (
    <FlatList
      data={matches}
      keyExtractor={({ session }) => session.id}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {sessions.length > 0 && (
            <Input
              aria-label={t('sessions.search')}
              placeholder={t('sessions.search')}
              inputMode="search"
              autoCorrect={false}
              clearButtonMode="while-editing"
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="list-outline"
          title={t(`sessions.${emptyKey}.title`)}
          message={t(`sessions.${emptyKey}.message`)}
        />
      }
      renderItem={({ item: { session, excerpt } }) => (
        <Card variant="list" title={getHeading?.(session)}>
          <SessionRow session={session} excerpt={excerpt} onPress={() => onPress(session.id)} />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });

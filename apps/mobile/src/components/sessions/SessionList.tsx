import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Fleet } from '@/database/repositories/fleetRepository';
import type { Session } from '@/database/schema';
import { useAction, type Action } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { spacing } from '@/theme';

import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Input } from '../forms/Input';
import { SCREEN_CONTENT_STYLE } from '../Screen';
import { Text } from '../Text';
import { FleetCard } from './FleetCard';
import { searchSessions, type SessionMatch } from './searchSessions';
import { SessionRow } from './SessionRow';

/** One session, or those of a fleet. */
interface SessionGroup {
  fleet: Fleet | null;
  matches: SessionMatch[];
}

/** A fleet takes the index of its first session. */
function groupByFleet(matches: SessionMatch[], fleets: Fleet[]): SessionGroup[] {
  const fleetsBySessionId = new Map(
    fleets.flatMap((fleet) => fleet.sessionIds.map((id) => [id, fleet])),
  );
  const groups = new Map<Fleet | string, SessionGroup>();
  for (const match of matches) {
    const fleet = fleetsBySessionId.get(match.session.id) ?? null;
    const key = fleet ?? match.session.id;
    const group = groups.get(key) ?? { fleet, matches: [] };
    group.matches.push(match);
    groups.set(key, group);
  }
  return [...groups.values()];
}

interface SessionListProps {
  sessions: Session[];
  /** Shown above the search field. */
  header?: ReactNode;
  /** Returns a heading if the session is the first of a section. */
  getHeading?(session: Session): string | undefined;
  onPress(sessionId: string): void;
  /** Groups the sessions of each fleet under a row that calls it with one of them. */
  onFleetPress?(sessionId: string): void;
}

/** Returns an action that moves sessions to Recently deleted, and offers Undo. */
function useDeleteSessions(): Action<[string[]]> {
  const { t } = useTranslation();
  const { library } = useServices().sessions;
  const showToast = useToast();
  const restoreAction = useAction((sessionIds: string[]) => {
    for (const sessionId of sessionIds) library.restoreSession(sessionId);
  });

  return useAction((sessionIds: string[]) => {
    for (const sessionId of sessionIds) library.deleteSession(sessionId);
    showToast({
      message: t('fleet.sessionsDeleted', { count: sessionIds.length }),
      action: { label: t('common.undo'), onPress: () => restoreAction.run(sessionIds) },
    });
  });
}

/** A virtualised list that can be searched by name, boat and notes. */
export function SessionList({
  sessions,
  header,
  getHeading,
  onPress,
  onFleetPress,
}: SessionListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = useQuery(
    ({ boats, sessionNotes }) =>
      searchSessions(sessions, searchText, {
        boats: boats.listBoats(),
        getNotesBySession: sessionNotes.getRecordsBySession,
      }),
    [searchText, ...sessions.map(({ id }) => id)],
  );
  const allFleets = useQuery(({ fleets }) => fleets.listFleets(), []);
  // A collapsed fleet would hide the matches of a search.
  const groups = groupByFleet(matches, onFleetPress && searchText === '' ? allFleets : []);
  const deleteAction = useDeleteSessions();
  const emptyKey = sessions.length === 0 ? 'empty' : 'noMatch';

  function renderGroup({ fleet, matches: groupMatches }: SessionGroup): ReactElement {
    const firstSession = groupMatches[0].session;
    const rows = groupMatches.map(({ session, excerpt }) => (
      <SessionRow
        key={session.id}
        session={session}
        excerpt={excerpt}
        onPress={() => onPress(session.id)}
      />
    ));
    // A search can exclude the first session of a section.
    const heading = searchText === '' && getHeading?.(firstSession);
    return fleet ? (
      <FleetCard
        fleet={fleet}
        onPress={() => onFleetPress?.(firstSession.id)}
        onDelete={() => deleteAction.run(groupMatches.map(({ session }) => session.id))}
      >
        {rows}
      </FleetCard>
    ) : (
      <View style={styles.section}>
        {heading ? (
          <Text role="heading" variant="label" color="secondaryText">
            {heading}
          </Text>
        ) : null}
        <Card variant="list">{rows}</Card>
      </View>
    );
  }

  return (
    <FlatList
      data={groups}
      keyExtractor={(group) => group.matches[0].session.id}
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
      renderItem={({ item }) => renderGroup(item)}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md }, section: { gap: spacing.sm } });

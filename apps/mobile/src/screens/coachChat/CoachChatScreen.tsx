import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { NotFound } from '@/components/NotFound';
import { ProGate } from '@/components/ProGate';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/Screen';
import type { Session } from '@/database/schema';
import { useMarineRequest } from '@/hooks/useMarineRequest';
import { useIsPro } from '@/hooks/usePro';
import { useQuery } from '@/hooks/useQuery';
import { useRaces } from '@/hooks/useRaces';
import { useServices } from '@/hooks/useServices';
import { useFinishedSession } from '@/hooks/useSession';
import type { Turn } from '@/services/coach/coachChat';

import { ChatTurnView } from './ChatTurnView';
import { EmptyThread } from './EmptyThread';
import { QuestionForm } from './QuestionForm';
import { ReportAnswerSheet, type ReportedTurn } from './ReportAnswerSheet';

function SessionChat({ session, raceId }: { session: Session; raceId?: string }): ReactElement {
  const { t } = useTranslation();
  const { chat } = useServices().coach;
  const race = useRaces(session)?.find(({ id }) => id === raceId) ?? null;
  const turnsNewestFirst = useQuery(() => chat.listTurns(session.id).reverse(), [session.id]);
  // The coach can quote waves and current only once they are stored.
  useMarineRequest(session.id);
  const listRef = useRef<FlatList<Turn>>(null);
  const [reportedTurn, setReportedTurn] = useState<ReportedTurn | null>(null);
  const fieldLabel = race
    ? t('coach.chat.raceField', { number: race.number })
    : t('coach.chat.field');

  function askQuestion(question: string): void {
    chat.askQuestion(session.id, question, raceId);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <Screen
      title={t('coach.chat.title')}
      isScrollable={false}
      footer={<QuestionForm label={fieldLabel} onAsk={askQuestion} />}
    >
      {turnsNewestFirst.length === 0 ? (
        <EmptyThread session={session} race={race} onAsk={askQuestion} />
      ) : (
        <FlatList
          ref={listRef}
          // The newest turn stays beside the input when the keyboard opens or an answer arrives.
          inverted
          data={turnsNewestFirst}
          keyExtractor={({ question }) => question.id}
          renderItem={({ item }) => <ChatTurnView turn={item} onReport={setReportedTurn} />}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={SCREEN_CONTENT_STYLE}
        />
      )}
      {reportedTurn && (
        <ReportAnswerSheet turn={reportedTurn} onClose={() => setReportedTurn(null)} />
      )}
    </Screen>
  );
}

export function CoachChatScreen(): ReactElement {
  const { t } = useTranslation();
  const { sessionId, raceId } = useLocalSearchParams<{ sessionId: string; raceId?: string }>();
  const session = useFinishedSession(sessionId);
  const isPro = useIsPro();
  if (!session) return <NotFound />;
  if (isPro) return <SessionChat session={session} raceId={raceId} />;
  return (
    <Screen title={t('coach.chat.title')}>
      <ProGate feature="coach" />
    </Screen>
  );
}

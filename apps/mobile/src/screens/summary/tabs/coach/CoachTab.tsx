import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { SuggestedQuestions } from '@/components/SuggestedQuestions';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';

import type { SummaryTabProps } from '../../types';

export function CoachTab({ session, report, race }: SummaryTabProps): ReactElement {
  const { t } = useTranslation();
  const { chat } = useServices().coach;
  const hasThread = useQuery(() => chat.listTurns(session.id).length > 0, [session.id]);

  function openChat(): void {
    router.navigate({
      pathname: '/sessions/[sessionId]/coach',
      params: { sessionId: session.id, raceId: race?.id },
    });
  }

  function askQuestion(question: string): void {
    chat.askQuestion(session.id, question, race?.id);
    openChat();
  }

  return (
    <>
      <SuggestedQuestions sessionId={session.id} report={report} onAsk={askQuestion} />
      <Button
        icon="chatbubble-ellipses-outline"
        label={t(hasThread ? 'coach.chat.resume' : 'coach.chat.start')}
        onPress={openChat}
      />
    </>
  );
}

import { listPassedChecks } from '@luffline/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { LoadingState } from '@/components/LoadingState';
import { SuggestedQuestions } from '@/components/SuggestedQuestions';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';
import { useSessionReview } from '@/hooks/useSessionReview';

import type { SummaryTabProps } from '../../types';
import { ChecksCard } from './ChecksCard';
import { FindingList } from './FindingList';

export function CoachTab({ session, race }: SummaryTabProps): ReactElement {
  const { t } = useTranslation();
  const { chat } = useServices().coach;
  const review = useSessionReview(session, race);
  const hasThread = useQuery(() => chat.listTurns(session.id).length > 0, [session.id]);
  if (!review) return <LoadingState message={t('coach.loading')} />;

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

  const passedChecks = listPassedChecks(
    review.findings.map(({ finding }) => finding),
    review.skippedChecks,
  );
  const emptyReason = passedChecks.length > 0 ? 'noFault' : 'noData';
  return (
    <>
      {review.findings.length > 0 ? (
        <FindingList session={session} race={race} findings={review.findings} />
      ) : (
        <Banner
          tone={emptyReason === 'noFault' ? 'success' : 'info'}
          title={t(`coach.findings.${emptyReason}.title`)}
          message={t(`coach.findings.${emptyReason}.message`)}
        />
      )}
      <SuggestedQuestions findings={review.findings} onAsk={askQuestion} />
      <Button
        icon="chatbubble-ellipses-outline"
        label={t(hasThread ? 'coach.chat.resume' : 'coach.chat.start')}
        onPress={openChat}
      />
      <ChecksCard outcome="passed" checkNames={passedChecks} />
      <ChecksCard outcome="skipped" checkNames={review.skippedChecks} />
    </>
  );
}

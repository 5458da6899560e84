import type { SessionReport } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useDebrief } from '@/hooks/useDebrief';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';
import { suggestQuestions } from '@/services/coach/suggestQuestions';

import { Card } from './Card';
import { ListRow } from './ListRow';

const SUGGESTION_COUNT = 4;

interface SuggestedQuestionsProps {
  sessionId: string;
  /** Of the session, or of the selected race. */
  report: SessionReport;
  onAsk(question: string): void;
}

/** Excludes the questions that the session's thread already has. */
export function SuggestedQuestions({
  sessionId,
  report,
  onAsk,
}: SuggestedQuestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { chat } = useServices().coach;
  const { debrief } = useDebrief(sessionId, report);
  const turns = useQuery(() => chat.listTurns(sessionId), [sessionId]);
  const askAction = useAction(onAsk);
  const questions = suggestQuestions(report, debrief, t)
    .filter((text) => turns.every(({ question }) => question.text !== text))
    .slice(0, SUGGESTION_COUNT);
  if (questions.length === 0) return null;
  return (
    <Card variant="list" icon="chatbubbles-outline" title={t('coach.suggestions.title')}>
      {questions.map((question) => (
        <ListRow key={question} title={question} onPress={() => askAction.run(question)} />
      ))}
    </Card>
  );
}

import { getCheckName, type Finding } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';

import { Card } from './Card';
import { ListRow } from './ListRow';

const SUGGESTION_COUNT = 3;
const MAX_FINDING_SUGGESTION_COUNT = 2;
const GENERAL_TOPICS = ['legs', 'speed', 'overview'] as const;

interface SuggestedQuestionsProps {
  findings: Finding[];
  onAsk(question: string): void;
}

export function SuggestedQuestions({ findings, onAsk }: SuggestedQuestionsProps): ReactElement {
  const { t } = useTranslation();
  const askAction = useAction(onAsk);
  const findingTopics = findings.slice(0, MAX_FINDING_SUGGESTION_COUNT).map(getCheckName);
  const questions = [...findingTopics, ...GENERAL_TOPICS]
    .slice(0, SUGGESTION_COUNT)
    .map((topic) => t(`coach.suggestions.questions.${topic}`));
  return (
    <Card variant="list" icon="chatbubbles-outline" title={t('coach.suggestions.title')}>
      {questions.map((question) => (
        <ListRow key={question} title={question} onPress={() => askAction.run(question)} />
      ))}
    </Card>
  );
}

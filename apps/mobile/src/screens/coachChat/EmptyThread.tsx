import type { RaceReport } from '@luffline/core';
import { MAX_DAILY_QUESTION_COUNT } from '@luffline/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { SuggestedQuestions } from '@/components/SuggestedQuestions';
import type { Session } from '@/database/schema';
import { useSessionReport } from '@/hooks/useSessionAnalysis';

interface EmptyThreadProps {
  session: Session;
  race: RaceReport | null;
  onAsk(question: string): void;
}

export function EmptyThread({ session, race, onAsk }: EmptyThreadProps): ReactElement {
  const { t } = useTranslation();
  const report = useSessionReport(session, race?.id);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={SCREEN_CONTENT_STYLE}>
      <EmptyState
        icon="chatbubbles-outline"
        title={t('coach.chat.empty.title')}
        message={t('coach.chat.empty.message', { count: MAX_DAILY_QUESTION_COUNT })}
      />
      {report && <SuggestedQuestions sessionId={session.id} report={report} onAsk={onAsk} />}
    </ScrollView>
  );
}

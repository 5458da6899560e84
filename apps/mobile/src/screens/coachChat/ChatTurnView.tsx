import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { CoachMessage } from '@/database/schema';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatTime } from '@/i18n/format';
import type { Turn } from '@/services/coach/coachChat';
import { createStylesHook, radii, spacing } from '@/theme';

import { QuestionStatus } from './QuestionStatus';
import type { ReportedTurn } from './ReportAnswerSheet';

interface AnswerCardProps {
  answer: CoachMessage;
  onReport(): void;
}

interface ChatTurnViewProps {
  turn: Turn;
  onReport(turn: ReportedTurn): void;
}

function AnswerCard({ answer, onReport }: AnswerCardProps): ReactElement {
  const { t } = useTranslation();
  const isFromModel = answer.answerSource === 'model';
  return (
    <Card icon="chatbubbles-outline" title={t('coach.chat.author')}>
      <Text selectable>{answer.text}</Text>
      <Text variant="caption" color="secondaryText">
        {t(isFromModel ? 'coach.chat.modelNote' : 'coach.chat.findingsNote')}
      </Text>
      {isFromModel && (
        <Button
          variant="plain"
          icon="flag-outline"
          label={t('coach.report.title')}
          onPress={onReport}
        />
      )}
    </Card>
  );
}

export function ChatTurnView({ turn, onReport }: ChatTurnViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { answer } = turn;
  const { id: questionId, text, createdAt } = turn.question;
  const [wasUnanswered] = useState(!answer);
  useAnnouncement(wasUnanswered ? answer?.text : null);

  return (
    <View style={styles.turn}>
      <Text variant="caption" color="secondaryText" align="right">
        {formatTime(createdAt, 'dateTime')}
      </Text>
      <View style={styles.question}>
        <Text selectable color="onPrimary" aria-label={t('coach.chat.questionLabel', { text })}>
          {text}
        </Text>
      </View>
      <View aria-live="polite">
        {answer ? (
          <AnswerCard
            answer={answer}
            onReport={() => onReport({ questionId, question: text, answer: answer.text })}
          />
        ) : (
          <QuestionStatus turn={turn} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  turn: { gap: spacing.sm },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.instrument,
    backgroundColor: colors.primary,
  },
}));

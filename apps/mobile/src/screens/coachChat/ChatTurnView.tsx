import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { CoachMessage } from '@/database/schema';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatTime } from '@/i18n/format';
import type { Turn } from '@/services/coach/coachChat';
import { createStylesHook, radii, spacing } from '@/theme';

import { QuestionStatus } from './QuestionStatus';

function AnswerCard({ answer }: { answer: CoachMessage }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card icon="chatbubbles-outline" title={t('coach.chat.author')}>
      <Text selectable>{answer.text}</Text>
      {answer.answerSource === 'model' && (
        <Text variant="caption" color="secondaryText">
          {t('coach.chat.modelNote')}
        </Text>
      )}
    </Card>
  );
}

export function ChatTurnView({ turn }: { turn: Turn }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, createdAt } = turn.question;
  const [wasUnanswered] = useState(!turn.answer);
  useAnnouncement(wasUnanswered ? turn.answer?.text : null);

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
        {turn.answer ? <AnswerCard answer={turn.answer} /> : <QuestionStatus turn={turn} />}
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

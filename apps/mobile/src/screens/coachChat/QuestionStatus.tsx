import type { CodedError } from '@luffline/core';
import { COACH_DAILY_LIMIT_CODE, MAX_DAILY_QUESTION_COUNT } from '@luffline/protocol';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { LoadingState } from '@/components/LoadingState';
import { SignInPrompt } from '@/components/SignInPrompt';
import { useIsAuthenticated } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { formatTime } from '@/i18n/format';
import type { Turn } from '@/services/coach/coachChat';
import { describeError } from '@/services/errors';
import { spacing } from '@/theme';

function describeFailure(error: CodedError, t: TFunction): string {
  if (error.code !== COACH_DAILY_LIMIT_CODE) return describeError(error, t);
  const resetAt = Number(error.parameters.resetAt);
  return t(COACH_DAILY_LIMIT_CODE, {
    count: MAX_DAILY_QUESTION_COUNT,
    time: formatTime(resetAt, 'time'),
    date: formatTime(resetAt, 'shortDate'),
  });
}

/** Shows the state of an unanswered question's request. */
export function QuestionStatus({ turn }: { turn: Turn }): ReactElement {
  const { t } = useTranslation();
  const { chat } = useServices().coach;
  const isOnline = useIsOnline();
  const isAuthenticated = useIsAuthenticated();
  const retryAction = useAction(() => chat.retryQuestion(turn));
  const removeAction = useAction(() => chat.removeQuestion(turn));
  const isPending = turn.request?.status === 'pending';
  const error = turn.request?.error;

  if (isPending && !isAuthenticated) {
    return <SignInPrompt message={t('account.expired.coachMessage')} />;
  }
  if (isPending && !isOnline)
    return <Banner tone="offline" message={t('coach.chat.status.offline')} />;
  if (isPending && !error) return <LoadingState message={t('coach.chat.status.sending')} />;
  return (
    <Banner
      tone={isPending ? 'warning' : 'error'}
      title={t(isPending ? 'coach.chat.status.retrying' : 'coach.chat.status.failed')}
      message={error ? describeFailure(error, t) : undefined}
    >
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="refresh-outline"
          label={t('common.retry')}
          onPress={retryAction.run}
          style={styles.action}
        />
        <Button
          variant="plain"
          label={t('coach.chat.remove')}
          onPress={removeAction.run}
          style={styles.action}
        />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});

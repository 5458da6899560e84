import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_QUESTION_LENGTH, questionTextSchema } from '@luffline/protocol';
import type { ReactElement } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Field } from '@/components/forms/Field';
import { Input } from '@/components/forms/Input';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { useAction } from '@/hooks/useAction';
import { spacing } from '@/theme';

const questionFormSchema = z.object({ question: questionTextSchema });

function useQuestionForm(): UseFormReturn<{ question: string }> {
  return useForm({
    resolver: zodResolver(questionFormSchema),
    defaultValues: { question: '' },
    mode: 'onChange',
  });
}

/** The input scrolls beyond this, so that part of the thread stays visible above the keyboard. */
const MAX_INPUT_HEIGHT = 104;

interface QuestionFormProps {
  label: string;
  onAsk(question: string): void;
}

export function QuestionForm({ label, onAsk }: QuestionFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useQuestionForm();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'question' });
  const sendAction = useAction(
    handleSubmit(({ question }) => {
      onAsk(question);
      reset();
    }),
  );
  // Spreading counts code points, as the schema does.
  const lengths = { length: [...value.trim()].length, maxLength: MAX_QUESTION_LENGTH };
  const hasText = lengths.length > 0;
  const error = hasText ? fieldState.error : undefined;

  return (
    <Field label={label} error={error}>
      <View style={styles.row}>
        <Input
          multiline
          aria-label={label}
          placeholder={t('coach.chat.placeholder')}
          textAlignVertical="top"
          isInvalid={error !== undefined}
          value={value}
          onChangeText={onChange}
          style={styles.input}
        />
        <View style={styles.controls}>
          <Text
            variant="caption"
            color={error ? 'error' : 'secondaryText'}
            aria-label={t('coach.chat.lengthLabel', lengths)}
          >
            {t('coach.chat.length', lengths)}
          </Text>
          <IconButton
            icon="send"
            label={t('coach.chat.send')}
            isDisabled={!hasText || error !== undefined}
            onPress={sendAction.run}
          />
        </View>
      </View>
      <UnsavedChangesGuard hasUnsavedChanges={hasText} isComplete={false} />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  input: { flex: 1, maxHeight: MAX_INPUT_HEIGHT },
  controls: { alignItems: 'center', justifyContent: 'flex-end' },
});

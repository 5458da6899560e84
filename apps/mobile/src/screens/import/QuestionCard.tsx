import type { ImportQuestion } from '@luffline/core';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/forms/Field';
import { Input } from '@/components/forms/Input';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useSessionDateForm } from '@/hooks/forms/useSessionDateForm';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme';

interface QuestionCardProps {
  fileId: string;
  fileName: string;
  question: ImportQuestion;
}

function DateForm({
  label,
  onAnswer,
}: {
  label: string;
  onAnswer(date: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices().ports;
  const { control, formState, handleSubmit } = useSessionDateForm(clock.getTimeMs());
  return (
    <>
      <Field label={label} error={formState.errors.day}>
        <View style={styles.dateFields}>
          {(['day', 'month', 'year'] as const).map((name) => (
            <View key={name} style={[styles.dateField, styles[name]]}>
              <Text color="secondaryText">{t(`import.questions.date.${name}`)}</Text>
              <Controller
                control={control}
                name={name}
                render={({ field }) => (
                  <Input
                    selectTextOnFocus
                    aria-label={t(`import.questions.date.${name}`)}
                    inputMode="numeric"
                    enterKeyHint="done"
                    value={field.value}
                    onChangeText={field.onChange}
                  />
                )}
              />
            </View>
          ))}
        </View>
      </Field>
      <Button
        label={t('import.questions.date.submit')}
        onPress={() => handleSubmit(({ date }) => onAnswer(date))()}
      />
    </>
  );
}

/** Asks what a reader cannot infer from the file. */
export function QuestionCard({ fileId, fileName, question }: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const { importer } = useServices();
  const { kind, options, example } = question;
  const label = t(`import.questions.${kind}.text`, { example });
  const answerQuestion = (answer: string): void =>
    void importer.answerQuestion(fileId, { [kind]: answer });
  // The other questions' options are the file's own column labels.
  const hasTranslatedOptions = kind === 'dateOrder' || kind === 'speedUnit';

  return (
    <Card icon="help-circle-outline" title={fileName}>
      {kind === 'date' ? (
        <DateForm label={label} onAnswer={answerQuestion} />
      ) : (
        <Field label={label}>
          <Card variant="list">
            {options.map((option, index) => (
              <ListRow
                key={index}
                title={
                  hasTranslatedOptions ? t(`import.questions.${kind}.${option}`, option) : option
                }
                isSelected={false}
                onPress={() => answerQuestion(option)}
              />
            ))}
          </Card>
        </Field>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  dateFields: { flexDirection: 'row', gap: spacing.sm },
  dateField: { gap: spacing.xs },
  day: { flex: 3 },
  month: { flex: 4 },
  year: { flex: 5 },
});

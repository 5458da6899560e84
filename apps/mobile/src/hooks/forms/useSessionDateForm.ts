import { zodResolver } from '@hookform/resolvers/zod';
import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

/** GPS time begins in this year. */
const MIN_YEAR = 1980;

type DateTexts = Record<'day' | 'month' | 'year', string>;

function createDateSchema(nowMs: number): z.ZodType<{ date: string }, DateTexts> {
  const numberSchema = z.string().transform(Number);
  return z
    .object({ day: numberSchema, month: numberSchema, year: numberSchema })
    .refine(
      ({ day, month, year }) =>
        year >= MIN_YEAR &&
        isExists(year, month - 1, day) &&
        new Date(year, month - 1, day).getTime() <= nowMs,
      { path: ['day'], error: 'import.questions.date.invalid' },
    )
    .transform(({ day, month, year }) => ({
      date: format(new Date(year, month - 1, day), 'yyyy-MM-dd'),
    }));
}

/** A date up to today, initially today. The output's `date` is YYYY-MM-DD. */
export function useSessionDateForm(
  nowMs: number,
): UseFormReturn<DateTexts, unknown, { date: string }> {
  return useForm({
    resolver: zodResolver(createDateSchema(nowMs)),
    // The one error concerns all three fields, so a change to one field cannot clear it.
    reValidateMode: 'onSubmit',
    defaultValues: {
      day: format(nowMs, 'd'),
      month: format(nowMs, 'M'),
      year: format(nowMs, 'yyyy'),
    },
  });
}

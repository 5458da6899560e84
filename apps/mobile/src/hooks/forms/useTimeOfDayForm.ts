import { zodResolver } from '@hookform/resolvers/zod';
import { findMinBy, MINUTE_MS, type TimeRange } from '@luffline/core';
import { addDays } from 'date-fns/addDays';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { formatTime } from '@/i18n/format';

/** A number pad has no colon, so the separator is optional. */
const TIME_PATTERN = /^([01]?\d|2[0-3])[:.,]?([0-5]\d)$/;

/** Returns the instant nearest to `referenceT` at which the phone's clock shows `text`. */
function parseTimeOfDay(text: string, referenceT: number): number {
  const [, hours, minutes] = TIME_PATTERN.exec(text) ?? [];
  const timesMs = [-1, 0, 1].map((dayOffset) =>
    addDays(referenceT, dayOffset).setHours(Number(hours), Number(minutes), 0, 0),
  );
  return findMinBy(timesMs, (t) => Math.abs(t - referenceT));
}

/** A form of one 24-hour time within `timeRange`. While it is unedited, its output is `storedT`. */
export function useTimeOfDayForm(
  storedT: number | null,
  { startT, endT }: TimeRange,
): UseFormReturn<{ t: string }, unknown, { t: number }> {
  const storedText = storedT === null ? '' : formatTime(storedT, 'time');
  const timeSchema = z
    .string()
    .trim()
    .regex(TIME_PATTERN, 'weather.log.time.invalid')
    .transform((text) =>
      storedT !== null && text === storedText
        ? storedT
        : parseTimeOfDay(text, storedT ?? (startT + endT) / 2),
    )
    .refine(
      (t) => t === storedT || (t > startT - MINUTE_MS && t <= endT),
      'weather.log.time.outsideSession',
    )
    // The minute in which the range starts means its start.
    .transform((t) => (t === storedT ? t : Math.max(t, startT)));
  return useForm({
    resolver: zodResolver(z.object({ t: timeSchema })),
    defaultValues: { t: storedText },
  });
}

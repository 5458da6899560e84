import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';

function classifyHour(hour: number): 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < 12) return 'morning';
  if (hour < 17) return 'afternoon';
  return hour < 21 ? 'evening' : 'night';
}

/** Returns a name such as "Saturday morning sail", in the phone's time zone. */
export function createSessionName(startedAt: number, t: TFunction): string {
  const period = classifyHour(new Date(startedAt).getHours());
  return t(`live.sessionName.${period}`, { weekday: format(startedAt, 'EEEE') });
}

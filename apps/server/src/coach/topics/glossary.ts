import { gradeSpeedKept } from '@luffline/core';

import type { Question, Term } from '../question/types';
import { GRADE_TEXTS } from './manoeuvreMeans';

const DEFINITIONS: Partial<Record<Term, string>> = {
  vmg: 'VMG is how fast you move straight towards the wind, or straight away from it.',
  polar:
    'A polar gives your boat’s target speed for each wind speed and angle. % polar is your speed as a share of that target.',
  angle: 'TWA is the angle between your course and the true wind.',
  speed: 'SOG is your speed over the ground, so it includes any current.',
  wind: 'TWD is the direction that the true wind comes from, and TWS is its speed.',
  speedKept: 'Speed kept is your lowest speed in a turn, as a share of your speed going in.',
  recovery: 'Recovery is the time from a turn until you are back to 90% of your entry speed.',
  loss: 'Time lost is how much longer you took than the other boats. Without their tracks, it is what each start, turn, rounding and slow spell cost against your pace around it.',
  grade:
    'Turns are graded on speed kept: A from 85%, B from 75%, C from 65%, D from 55% and E below that.',
  shifts:
    'A header is a wind shift that makes you bear away, and a lift is one that lets you point higher.',
  laylines:
    'A layline is the course on which you just reach the mark close-hauled. To overstand is to tack beyond it.',
};

/** Returns the meaning of the term, or of the stated value of speed kept, that `question` asks about. */
export function findDefinition(question: Question): string | undefined {
  const { operations, metrics, subjects, statedPct } = question;
  if (statedPct !== null && metrics.includes('speedKept') && !metrics.includes('loss')) {
    const grade = gradeSpeedKept(statedPct);
    return `A turn that keeps ${statedPct}% of your speed is ${GRADE_TEXTS[grade]}: grade ${grade}. The scale is the same for every class.`;
  }
  if (!operations.includes('define')) return undefined;
  return [...metrics, ...subjects].flatMap((term) => DEFINITIONS[term] ?? []).at(0);
}

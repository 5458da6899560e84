import { hasOwnSubject } from '../question/parseQuestion';
import type { Question, UnsupportedSubject } from '../question/types';

const SPEED_AND_ANGLE: Partial<Question> = { pointsOfSail: ['upwind', 'downwind'] };

/** What a coach would offer instead. A subject without an entry has no related value. */
const NEAREST_PARTS: Partial<Record<UnsupportedSubject, Partial<Question>[]>> = {
  otherDays: [{ subjects: ['overview'] }, { subjects: ['tacks'], operations: ['trend'] }],
  timeOfDay: [{ metrics: ['duration'] }],
  instant: [{ subjects: ['legs'] }],
  boatLength: [{ metrics: ['loss'] }],
  calibration: [{ subjects: ['sides'], metrics: ['angle'] }],
  accuracy: [{ subjects: ['wind'] }],
  turnTechnique: [{ subjects: ['tacks', 'gybes'] }],
  instruments: [SPEED_AND_ANGLE],
  steering: [SPEED_AND_ANGLE],
  setup: [SPEED_AND_ANGLE],
  traffic: [{ metrics: ['speed'], operations: ['explain'] }],
};

/** Returns the answerable questions that are nearest to one with an `unsupportedSubject`. */
export function listNearestQuestions(question: Question): Question[] {
  const nearestParts = question.unsupportedSubject && NEAREST_PARTS[question.unsupportedSubject];
  if (!nearestParts) return [];
  // "Were my gybes better than last week?" still has this session's gybes.
  if (hasOwnSubject(question) || question.metrics.length > 0) return [question];
  return nearestParts.map((parts) => ({ ...question, subjects: [], operations: [], ...parts }));
}

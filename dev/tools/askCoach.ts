import { parseArgs } from 'node:util';

import { coachRequestSchema, MAX_QUESTION_LENGTH, questionTextSchema } from '@luffline/protocol';
import { composeAnswer } from '@luffline/server/src/coach/composeAnswer';

import { createTrackContext } from './createTrackContext';
import { ANALYSIS_OPTIONS, ANALYSIS_OPTIONS_USAGE, loadAnalysisInput } from './loadAnalysisInput';
import { runTool } from './runTool';

const USAGE = `Usage: npm run ask-coach -- FILE "QUESTION" ${ANALYSIS_OPTIONS_USAGE}`;

runTool(() => {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: ANALYSIS_OPTIONS });
  if (positionals.length < 2) throw new Error(USAGE);
  const [path, ...words] = positionals;
  const question = words.join(' ');
  if (!questionTextSchema.safeParse(question).success) {
    throw new Error(`QUESTION must be text of 1 to ${MAX_QUESTION_LENGTH} characters`);
  }
  const context = createTrackContext(loadAnalysisInput(path, values).input);
  return composeAnswer(
    coachRequestSchema.parse({ ...context, questionId: 'question-1', question, recentTurns: [] }),
  );
});

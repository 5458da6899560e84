import type { CoachRequest, CoachResponse } from '@luffline/protocol';

import { composeAnswer } from '../answer/composeAnswer';
import type { ChatModel } from './chatModel';
import { createPrompt, NO_ANSWER_MARKER } from './createPrompt';

/**
 * If the model cannot answer, its text is discarded for the composed answer. A question therefore
 * cannot obtain a model's text without using the daily limit.
 */
export async function askModel(model: ChatModel, request: CoachRequest): Promise<CoachResponse> {
  const answer = await model.completeChat(createPrompt(request));
  return answer.startsWith(NO_ANSWER_MARKER)
    ? { ...composeAnswer(request), source: 'findings' }
    : { answer, source: 'model', isAnswered: true };
}

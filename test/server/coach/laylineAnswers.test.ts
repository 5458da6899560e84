import { coachRequestSchema } from '@luffline/protocol';
import { composeAnswer } from '@luffline/server/src/coach/composeAnswer';

import { buildCoachRequest } from './buildCoachRequest';

function askAboutOffset(overstoodM: number) {
  const request = buildCoachRequest({ question: 'Did I overstand?', findings: [] });
  request.statistics.legs[0].overstoodM = overstoodM;
  return composeAnswer(coachRequestSchema.parse(request)).answer;
}

test.each([
  [39, /did not clearly overstand\..*without overstanding \(39\sm beyond it\)/s],
  [40, /You overstood\..*overstanding by 40\sm/s],
])('classifies a last tack %d m beyond the layline', (overstoodM, expected) => {
  expect(askAboutOffset(overstoodM)).toMatch(expected);
});

import { modelSettingsSchema } from './chatModel';

const url = 'http://localhost:8080/v1/chat/completions';

test('requires only the URL', () => {
  expect(modelSettingsSchema.parse({ COACH_MODEL_URL: url })).toEqual({ url, timeoutMs: 20_000 });
});

test.each([
  { COACH_MODEL_NAME: 'club-model' },
  { COACH_MODEL_URL: 'localhost:8080' },
  { COACH_MODEL_URL: url, COACH_MODEL_TIMEOUT_S: '61' },
])('rejects %j', (variables) => {
  expect(modelSettingsSchema.safeParse(variables).success).toBe(false);
});

import { spawnSync } from 'node:child_process';

function runAskCoach(question: string) {
  const commandArguments = ['test/fixtures/gpx/logger-1.0.gpx', question, '--twd', '0'];
  return spawnSync('npm', ['run', '--silent', 'ask-coach', '--', ...commandArguments], {
    encoding: 'utf8',
  });
}

test('prints the answer', () => {
  expect(JSON.parse(runAskCoach('Where was the wind from?').stdout)).toEqual({
    answer: 'The wind was from 000°, as you entered it.',
    isAnswered: true,
  });
});

test('rejects a blank question', () => {
  expect(runAskCoach(' ')).toMatchObject({
    status: 1,
    stderr: 'QUESTION must be text of 1 to 500 characters\n',
  });
});

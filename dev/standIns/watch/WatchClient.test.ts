import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import baseMessage from '@test/fixtures/watch/baseMessage.json';

import { WatchClient } from './WatchClient';

const SCENARIO_DIRECTORY = path.join(__dirname, '../../../test/fixtures/watch/scenarios');

function runStep(client, step) {
  const json = step.message ? JSON.stringify({ ...baseMessage, ...step.message }) : step.rawMessage;
  let isMalformed = false;
  try {
    if (json) client.receiveMessage(json, step.atMs);
  } catch {
    isMalformed = true;
  }
  if (step.action) client.issueCommand(step.action, step.atMs);
  if (step.event === 'resumeConnection') client.resumeConnection(step.atMs);
  if (step.event === 'dismissCommandError') client.dismissCommandError();

  const result = client.runTick(step.atMs);
  return { ...result, ...result.display, isMalformed };
}

describe.each(readdirSync(SCENARIO_DIRECTORY))('%s', (fileName) => {
  const scenarios = JSON.parse(readFileSync(path.join(SCENARIO_DIRECTORY, fileName), 'utf8'));

  test.each(scenarios)('$title', ({ steps }) => {
    const client = new WatchClient(0);
    client.runTick(0);

    for (const step of steps) {
      const actual = runStep(client, step);

      expect(actual).toEqual({ ...actual, isMalformed: false, ...step.expected });
    }
  });
});

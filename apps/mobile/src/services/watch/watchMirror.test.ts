import { createManualClock } from '@luffline/dev/standIns/clock';
import { createFakeCrashReporter } from '@luffline/dev/standIns/crashReporter';
import { createEmitter } from '@luffline/dev/standIns/emitter';
import baseMessage from '@test/fixtures/watch/baseMessage.json';

import { launchWatchMirror } from './watchMirror';

const START_MS = 1_800_000_000_000;
const COMMAND = { id: 'first', action: 'syncTimer', issuedAtMs: START_MS };

function launchMirror() {
  const clock = createManualClock(START_MS);
  const crashReporter = createFakeCrashReporter();
  const requests = createEmitter();
  const sentMessages = [];
  const state = {
    recording: 'idle',
    elapsedS: null,
    sogKn: null,
    vmgKn: null,
    gunTimeMs: null,
    marksMin: [3, 2, 1, 0],
    canRecallStart: false,
    canFinishRace: false,
    lineDistanceM: null,
    timeToBurnS: null,
    speedUnit: { symbol: 'kn', factor: 1 },
  };
  const executeCommand = jest.fn().mockResolvedValue(null);
  const watch = {
    subscribe: requests.subscribe,
    sendMessage: (json) => sentMessages.push(JSON.parse(json)),
  };
  const mirror = launchWatchMirror({
    ports: { clock, crashReporter, watch, ids: { createId: () => 'first-launch' } },
    getPhoneState: () => state,
    executeCommand,
  });
  async function sendRequest(fields = {}) {
    requests.emit(JSON.stringify({ version: 1, sentAtMs: 7000, ...fields }));
  }
  return { mirror, clock, crashReporter, state, sentMessages, executeCommand, sendRequest };
}

describe('state', () => {
  test('answers a request with the message that the watch apps are tested against', async () => {
    const { sendRequest, sentMessages } = launchMirror();

    await sendRequest();

    expect(sentMessages).toEqual([{ ...baseMessage, requestSentAtMs: 7000 }]);
  });

  test('sends a change immediately', async () => {
    const { mirror, state, sendRequest, sentMessages } = launchMirror();
    await sendRequest();

    state.sogKn = 6.2;
    mirror.publishState();

    expect(sentMessages.at(-1)).toMatchObject({ revision: 2, sogKn: 6.2 });
  });

  test('sends an unchanged state once a second', async () => {
    const { mirror, clock, sendRequest, sentMessages } = launchMirror();
    await sendRequest();

    clock.advanceBy(2500);
    mirror.publishState();

    expect(sentMessages.map(({ sentAtMs }) => sentAtMs - START_MS)).toEqual([0, 1000, 2000]);
  });

  test('sends nothing before the first request', () => {
    const { mirror, sentMessages } = launchMirror();

    mirror.publishState();

    expect(sentMessages).toEqual([]);
  });

  test('stops sending 10 s after the last request', async () => {
    const { clock, sendRequest, sentMessages } = launchMirror();
    await sendRequest();

    clock.advanceBy(60_000);

    expect(sentMessages.at(-1).sentAtMs - START_MS).toBe(10_000);
  });
});

describe('commands', () => {
  test('executes a retried command once', async () => {
    const { clock, sendRequest, executeCommand } = launchMirror();

    await sendRequest({ command: COMMAND });
    clock.advanceBy(1000);
    await sendRequest({ command: COMMAND });

    expect(executeCommand.mock.calls).toEqual([[COMMAND]]);
  });

  test('ignores a command that arrives after a later one', async () => {
    const { sendRequest, executeCommand } = launchMirror();

    await sendRequest({ command: COMMAND });
    await sendRequest({
      command: { id: 'earlier', action: 'stopTimer', issuedAtMs: START_MS - 1 },
    });

    expect(executeCommand.mock.calls).toEqual([[COMMAND]]);
  });

  test.each([-5000, 5000])('ignores a command issued %d ms from now', async (offsetMs) => {
    const { sendRequest, executeCommand } = launchMirror();

    await sendRequest({ command: { ...COMMAND, issuedAtMs: START_MS + offsetMs } });

    expect(executeCommand).not.toHaveBeenCalled();
  });

  test('repeats the result in later messages', async () => {
    const { clock, sendRequest, executeCommand, sentMessages } = launchMirror();
    executeCommand.mockResolvedValue('noBoat');

    await sendRequest({ command: COMMAND });
    clock.advanceBy(2000);

    expect(sentMessages.at(-1).commandResult).toEqual({ id: 'first', error: 'noBoat' });
  });

  test('reports an unexpected exception to the watch as a failure', async () => {
    const { sendRequest, executeCommand, sentMessages } = launchMirror();
    executeCommand.mockRejectedValue(new Error('database is locked'));

    await sendRequest({ command: COMMAND });

    expect(sentMessages.at(-1).commandResult).toEqual({ id: 'first', error: 'failed' });
  });
});

describe('invalid requests', () => {
  test('answers another version with its own', async () => {
    const { sendRequest, sentMessages } = launchMirror();

    await sendRequest({ version: 2 });

    expect(sentMessages).toMatchObject([{ version: 1 }]);
  });

  test('executes no command of another version', async () => {
    const { sendRequest, executeCommand } = launchMirror();

    await sendRequest({ version: 2, command: COMMAND });

    expect(executeCommand).not.toHaveBeenCalled();
  });

  test('reports a malformed request', async () => {
    const { sendRequest, crashReporter } = launchMirror();

    await sendRequest({ sentAtMs: 'now' });

    expect(crashReporter.reports).toMatchObject([{ operation: 'decodeWatchRequest' }]);
  });
});

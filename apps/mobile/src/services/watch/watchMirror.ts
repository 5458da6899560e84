import {
  decodeWatchRequest,
  WATCH_COMMAND_TIMEOUT_MS,
  WATCH_PROTOCOL_VERSION,
  type PhoneMessage,
  type PhoneState,
  type WatchCommand,
  type WatchCommandError,
  type WatchCommandResult,
} from '@luffline/protocol';

import type { Ports } from '@/ports';
import type { CancelTimeout } from '@/ports/clock';

const PUBLISH_INTERVAL_MS = 1000;
/** An open watch app sends a request every 2 s. The phone sends nothing once they stop. */
const WATCH_IDLE_TIMEOUT_MS = 10_000;

interface CommandFilter {
  /** Returns false for a retry, an expired command, and one that arrives after a later command. */
  acceptCommand(command: WatchCommand, nowMs: number): boolean;
}

function isExpired(command: WatchCommand, nowMs: number): boolean {
  return Math.abs(nowMs - command.issuedAtMs) >= WATCH_COMMAND_TIMEOUT_MS;
}

function createCommandFilter(): CommandFilter {
  let acceptedCommands: WatchCommand[] = [];

  return {
    acceptCommand(command, nowMs) {
      acceptedCommands = acceptedCommands.filter((accepted) => !isExpired(accepted, nowMs));
      const isRetry = acceptedCommands.some(({ id }) => id === command.id);
      const isReordered = acceptedCommands.some(
        ({ issuedAtMs }) => issuedAtMs > command.issuedAtMs,
      );
      if (isRetry || isReordered || isExpired(command, nowMs)) return false;

      acceptedCommands.push(command);
      return true;
    },
  };
}

interface WatchMirrorDependencies {
  ports: Pick<Ports, 'clock' | 'crashReporter' | 'ids' | 'watch'>;
  getPhoneState(): PhoneState;
  /** Resolves to null when the command was applied. */
  executeCommand(command: WatchCommand): Promise<WatchCommandError | null>;
}

interface WatchMirror {
  /** Sends the state if it has changed, or if the previous message is a second old. */
  publishState(): void;
}

export function launchWatchMirror({
  ports: { clock, crashReporter, ids, watch },
  getPhoneState,
  executeCommand,
}: WatchMirrorDependencies): WatchMirror {
  const launchId = ids.createId();
  const commandFilter = createCommandFilter();
  let revision = 0;
  let commandResult: WatchCommandResult | null = null;
  let lastRequestAtMs = -Infinity;
  let lastSent = { stateJson: '', atMs: -Infinity };
  let cancelPublishTimeout: CancelTimeout | undefined;

  function sendState(requestSentAtMs: number | null = null): void {
    const state = getPhoneState();
    revision += 1;
    const message: PhoneMessage = {
      version: WATCH_PROTOCOL_VERSION,
      launchId,
      revision,
      sentAtMs: clock.getTimeMs(),
      requestSentAtMs,
      commandResult,
      ...state,
    };
    watch.sendMessage(JSON.stringify(message));

    lastSent = { stateJson: JSON.stringify(state), atMs: message.sentAtMs };
    cancelPublishTimeout?.();
    cancelPublishTimeout = clock.scheduleTimeout(publishState, PUBLISH_INTERVAL_MS);
  }

  function publishState(): void {
    const nowMs = clock.getTimeMs();
    if (nowMs - lastRequestAtMs > WATCH_IDLE_TIMEOUT_MS) return;
    const hasChanged = JSON.stringify(getPhoneState()) !== lastSent.stateJson;
    if (hasChanged || nowMs - lastSent.atMs >= PUBLISH_INTERVAL_MS) sendState();
  }

  async function handleCommand(command: WatchCommand): Promise<void> {
    try {
      commandResult = { id: command.id, error: await executeCommand(command) };
    } catch (error) {
      crashReporter.reportError(error, 'executeWatchCommand');
      commandResult = { id: command.id, error: 'failed' };
    }
    sendState();
  }

  function handleRequest(json: string): void {
    const decoded = decodeWatchRequest(json);
    if (decoded.status === 'malformed') {
      crashReporter.reportError(decoded.error, 'decodeWatchRequest');
      return;
    }
    if (decoded.status === 'unsupportedVersion') {
      // The watch reads this message's version and asks the user to update.
      sendState();
      return;
    }

    const { sentAtMs, command } = decoded.message;
    lastRequestAtMs = clock.getTimeMs();
    sendState(sentAtMs);
    if (command && commandFilter.acceptCommand(command, lastRequestAtMs)) {
      void handleCommand(command);
    }
  }

  watch.subscribe(handleRequest);
  return { publishState };
}

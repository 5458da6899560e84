import { WATCH_COMMAND_TIMEOUT_MS, type WatchCommand } from '@luffline/protocol';

interface CommandFilter {
  /** Returns false for a retry, an expired command, and one that arrives after a later command. */
  acceptCommand(command: WatchCommand, nowMs: number): boolean;
}

function isExpired(command: WatchCommand, nowMs: number): boolean {
  return Math.abs(nowMs - command.issuedAtMs) >= WATCH_COMMAND_TIMEOUT_MS;
}

export function createCommandFilter(): CommandFilter {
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

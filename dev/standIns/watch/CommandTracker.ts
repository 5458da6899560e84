import { WATCH_COMMAND_TIMEOUT_MS } from '@luffline/protocol';
import type {
  WatchAction,
  WatchCommand,
  WatchCommandError,
  WatchCommandResult,
} from '@luffline/protocol';

/** Holds the latest command until the phone reports its result or it times out. */
export class CommandTracker {
  pendingCommand: WatchCommand | null = null;
  error: WatchCommandError | null = null;
  private commandCount = 0;
  private deadlineMs = 0;

  issueCommand(action: WatchAction, phoneTimeMs: number, nowMs: number): void {
    this.commandCount += 1;
    this.pendingCommand = { id: `${nowMs}-${this.commandCount}`, action, issuedAtMs: phoneTimeMs };
    this.deadlineMs = nowMs + WATCH_COMMAND_TIMEOUT_MS;
    this.error = null;
  }

  applyResult(result: WatchCommandResult): void {
    if (result.id !== this.pendingCommand?.id) return;
    this.pendingCommand = null;
    this.error = result.error;
  }

  checkTimeout(nowMs: number): void {
    if (this.pendingCommand === null || nowMs < this.deadlineMs) return;
    this.pendingCommand = null;
    this.error = 'failed';
  }

  dismissError(): void {
    this.error = null;
  }
}

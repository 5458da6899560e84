import {
  calculateNextSecondDelayMs,
  calculateRemainingS,
  canSyncCountdown,
  convertMinutesToSeconds,
  roundToDecimals,
} from '@luffline/core';
import {
  DEFAULT_WATCH_SPEED_UNIT,
  WATCH_PROTOCOL_VERSION,
  decodePhoneMessage,
  type PhoneMessage,
  type WatchAction,
  type WatchRequest,
} from '@luffline/protocol';

import { MISSING_VALUE, formatCountdown, formatDuration, formatNumber } from '@/i18n/format';

import { CommandTracker } from './CommandTracker';
import { PhoneClock } from './PhoneClock';
import { PulseScheduler, type Pulse } from './PulseScheduler';
import type { ConnectionStatus, LineDisplay, WatchDisplay } from './WatchDisplay';

const TICK_INTERVAL_MS = 1000;
const REQUEST_INTERVAL_MS = 2000;
const COMMAND_RETRY_INTERVAL_MS = 1000;
const MAX_MESSAGE_AGE_MS = 3000;
const REACHABILITY_TIMEOUT_MS = 5000;
const BACKGROUND_EXECUTION_TIMEOUT_MS = 600_000;
/** Keeps the app running until the gun's pulse has finished. */
const GUN_PULSE_MARGIN_MS = 2000;
const STARTING_ACTIONS: WatchAction[] = ['startSession', 'startTimer', 'recallStart'];

interface TickResult {
  display: WatchDisplay;
  request: WatchRequest | null;
  pulse: Pulse | null;
  needsBackgroundExecution: boolean;
  nextTickDelayMs: number;
}

/**
 * The watch side of the protocol, without I/O. `nowMs` is always the watch's monotonic clock.
 * The Swift and Kotlin classes of the same name pass the same scenarios in test/fixtures/watch.
 */
export class WatchClient {
  private readonly phoneClock = new PhoneClock();
  private readonly pulseScheduler = new PulseScheduler();
  private readonly commandTracker = new CommandTracker();
  private latestMessage: PhoneMessage | null = null;
  private lastContactStatus: ConnectionStatus = 'connecting';
  private lastContactAtMs: number;
  private nextRequestAtMs: number;

  constructor(nowMs: number) {
    this.lastContactAtMs = nowMs;
    this.nextRequestAtMs = nowMs;
  }

  /** Makes a request due, and restarts an expired reachability timeout. */
  resumeConnection(nowMs: number): void {
    this.nextRequestAtMs = nowMs;
    if (this.getConnectionStatus(nowMs) !== 'unreachable') return;
    this.recordContact('connecting', nowMs);
  }

  /** Throws, and changes nothing, when `json` is malformed. */
  receiveMessage(json: string, nowMs: number): void {
    const decoded = decodePhoneMessage(json);
    if (decoded.status === 'malformed') throw decoded.error;
    if (decoded.status === 'unsupportedVersion') {
      this.recordContact('incompatible', nowMs);
      return;
    }

    const { message } = decoded;
    if (message.requestSentAtMs !== null) {
      this.phoneClock.recordResponse(message.requestSentAtMs, message.sentAtMs, nowMs);
    }
    if (this.isStale(message, nowMs) || this.isReordered(message)) return;

    const hasGunMoved = message.gunTimeMs !== this.latestMessage?.gunTimeMs;
    if (hasGunMoved && this.getConnectionStatus(nowMs) === 'connected') {
      this.pulseScheduler.allowLateSignal();
    }
    this.latestMessage = message;
    this.recordContact('connected', nowMs);
    if (message.commandResult !== null) this.commandTracker.applyResult(message.commandResult);
  }

  /** Does nothing unless the phone is connected: commands are never queued for later. */
  issueCommand(action: WatchAction, nowMs: number): void {
    const phoneTimeMs = this.phoneClock.getPhoneTimeMs(nowMs);
    if (phoneTimeMs === null || this.getConnectionStatus(nowMs) !== 'connected') return;
    this.commandTracker.issueCommand(action, phoneTimeMs, nowMs);
    this.nextRequestAtMs = nowMs;
  }

  dismissCommandError(): void {
    this.commandTracker.dismissError();
  }

  /** Call after every other method, and again after `nextTickDelayMs`. */
  runTick(nowMs: number): TickResult {
    this.commandTracker.checkTimeout(nowMs);
    const remainingMs = this.getRemainingMs(nowMs);
    const remainingS = remainingMs === null ? null : calculateRemainingS(remainingMs);
    return {
      display: this.buildDisplay(remainingS, nowMs),
      request: this.takeDueRequest(nowMs),
      pulse: this.pulseScheduler.takeDuePulse(remainingS, this.latestMessage?.marksMin ?? []),
      needsBackgroundExecution: this.needsBackgroundExecution(remainingMs, nowMs),
      nextTickDelayMs:
        remainingMs === null ? TICK_INTERVAL_MS : calculateNextSecondDelayMs(remainingMs),
    };
  }

  private recordContact(status: ConnectionStatus, nowMs: number): void {
    this.lastContactStatus = status;
    this.lastContactAtMs = nowMs;
  }

  private getConnectionStatus(nowMs: number): ConnectionStatus {
    const hasTimedOut = nowMs - this.lastContactAtMs >= REACHABILITY_TIMEOUT_MS;
    return hasTimedOut ? 'unreachable' : this.lastContactStatus;
  }

  /** A message of unknown age, received before the first round trip, counts as stale. */
  private isStale(message: PhoneMessage, nowMs: number): boolean {
    const phoneTimeMs = this.phoneClock.getPhoneTimeMs(nowMs);
    return phoneTimeMs === null || phoneTimeMs - message.sentAtMs > MAX_MESSAGE_AGE_MS;
  }

  private isReordered(message: PhoneMessage): boolean {
    const latest = this.latestMessage;
    return latest?.launchId === message.launchId && message.revision <= latest.revision;
  }

  private getRemainingMs(nowMs: number): number | null {
    const gunTimeMs = this.latestMessage?.gunTimeMs ?? null;
    const phoneTimeMs = this.phoneClock.getPhoneTimeMs(nowMs);
    return gunTimeMs === null || phoneTimeMs === null ? null : gunTimeMs - phoneTimeMs;
  }

  private takeDueRequest(nowMs: number): WatchRequest | null {
    if (nowMs < this.nextRequestAtMs) return null;
    const command = this.commandTracker.pendingCommand ?? undefined;
    this.nextRequestAtMs = nowMs + (command ? COMMAND_RETRY_INTERVAL_MS : REQUEST_INTERVAL_MS);
    this.phoneClock.recordRequest(nowMs);
    return { version: WATCH_PROTOCOL_VERSION, sentAtMs: nowMs, command };
  }

  private needsBackgroundExecution(remainingMs: number | null, nowMs: number): boolean {
    // It can begin only in the foreground, and the wrist may be down before the result arrives.
    const pendingAction = this.commandTracker.pendingCommand?.action;
    if (pendingAction && STARTING_ACTIONS.includes(pendingAction)) return true;
    if (remainingMs !== null && remainingMs > -GUN_PULSE_MARGIN_MS) return true;
    const hasSession = (this.latestMessage?.recording ?? 'idle') !== 'idle';
    return hasSession && nowMs - this.lastContactAtMs < BACKGROUND_EXECUTION_TIMEOUT_MS;
  }

  private buildDisplay(remainingS: number | null, nowMs: number): WatchDisplay {
    const connection = this.getConnectionStatus(nowMs);
    const liveMessage = connection === 'connected' ? this.latestMessage : null;
    const elapsedS = liveMessage?.elapsedS ?? null;
    const vmgKn = liveMessage?.vmgKn ?? null;
    const speedUnit = this.latestMessage?.speedUnit ?? DEFAULT_WATCH_SPEED_UNIT;
    const firstMarkMin = this.latestMessage?.marksMin.at(0);
    const sequenceS = firstMarkMin === undefined ? null : convertMinutesToSeconds(firstMarkMin);
    const countdownS = remainingS ?? sequenceS;
    return {
      connection,
      recording: this.latestMessage?.recording ?? 'idle',
      elapsedText: elapsedS === null ? MISSING_VALUE : formatDuration(elapsedS),
      sogText: formatSpeed(liveMessage?.sogKn ?? null, speedUnit.factor),
      vmgText: formatSpeed(vmgKn, speedUnit.factor),
      vmgDirection: getVmgDirection(vmgKn),
      speedSymbol: speedUnit.symbol,
      line: liveMessage && buildLineDisplay(liveMessage, remainingS),
      countdownText: countdownS === null ? MISSING_VALUE : formatCountdown(countdownS),
      isTimerRunning: remainingS !== null,
      canSyncTimer: remainingS !== null && canSyncCountdown(remainingS),
      canRecallStart: liveMessage?.canRecallStart ?? false,
      canFinishRace: liveMessage?.canFinishRace ?? false,
      isCommandPending: this.commandTracker.pendingCommand !== null,
      commandError: this.commandTracker.error,
    };
  }
}

function getVmgDirection(vmgKn: number | null): WatchDisplay['vmgDirection'] {
  if (vmgKn === null) return null;
  return vmgKn < 0 ? 'downwind' : 'upwind';
}

function buildLineDisplay(
  { lineDistanceM, timeToBurnS }: PhoneMessage,
  remainingS: number | null,
): LineDisplay | null {
  if (lineDistanceM === null) return null;
  const isAfterGun = remainingS !== null && remainingS < 0;
  return {
    distanceText: formatNumber(lineDistanceM),
    isOver: lineDistanceM < 0 && !isAfterGun,
    timeToBurnText: timeToBurnS === null ? MISSING_VALUE : formatNumber(Math.abs(timeToBurnS)),
    isLate: timeToBurnS !== null && Math.round(timeToBurnS) < 0,
  };
}

/** Formats the magnitude of `speedKn * unitFactor` with one decimal. */
function formatSpeed(speedKn: number | null, unitFactor: number): string {
  if (speedKn === null) return MISSING_VALUE;
  return roundToDecimals(Math.abs(speedKn * unitFactor), 1).toFixed(1);
}

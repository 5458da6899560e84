import type { WatchAction } from '@luffline/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CancelTimeout, Clock } from '@/ports/clock';
import type { WatchTransport } from '@/ports/watch';

import { createEmitter } from '../emitter';
import type { Pulse } from './PulseScheduler';
import { WatchClient } from './WatchClient';
import type { WatchDisplay } from './WatchDisplay';

interface WatchConditions {
  isInRange: boolean;
  /** Applies in each direction. */
  latencyMs: number;
  /** The watch's clock minus the phone's. */
  clockOffsetMs: number;
}

interface FakeWatchState extends WatchConditions {
  /** Null while the watch app is closed. */
  display: WatchDisplay | null;
  /** `atMs` is on the phone's clock. */
  playedPulses: { pulse: Pulse; atMs: number }[];
}

/** The phone's transport, with a watch app at the other end. */
export interface FakeWatch extends WatchTransport {
  store: StoreApi<FakeWatchState>;
  setConditions(conditions: Partial<WatchConditions>): void;
  openApp(): void;
  closeApp(): void;
  issueCommand(action: WatchAction): void;
  dismissCommandError(): void;
}

export function createFakeWatch({ clock }: { clock: Clock }): FakeWatch {
  const store = createStore<FakeWatchState>(() => ({
    isInRange: true,
    latencyMs: 0,
    clockOffsetMs: 0,
    display: null,
    playedPulses: [],
  }));
  const requests = createEmitter<string>();
  let openClient: WatchClient | null = null;
  let cancelTick: CancelTimeout | undefined;

  function getWatchTimeMs(): number {
    return clock.getTimeMs() + store.getState().clockOffsetMs;
  }

  function scheduleDelivery(deliverMessage: () => void): void {
    const { isInRange, latencyMs } = store.getState();
    if (isInRange) clock.scheduleTimeout(deliverMessage, latencyMs);
  }

  function runTick(): void {
    if (openClient === null) return;
    const { display, request, pulse, nextTickDelayMs } = openClient.runTick(getWatchTimeMs());
    if (request) scheduleDelivery(() => requests.emit(JSON.stringify(request)));
    store.setState(({ playedPulses }) => ({
      display,
      playedPulses: pulse ? [...playedPulses, { pulse, atMs: clock.getTimeMs() }] : playedPulses,
    }));
    cancelTick?.();
    cancelTick = clock.scheduleTimeout(runTick, nextTickDelayMs);
  }

  return {
    store,
    subscribe: requests.subscribe,
    setConditions: (conditions) => store.setState(conditions),
    sendMessage(json) {
      scheduleDelivery(() => {
        openClient?.receiveMessage(json, getWatchTimeMs());
        runTick();
      });
    },
    openApp() {
      openClient = new WatchClient(getWatchTimeMs());
      runTick();
    },
    closeApp() {
      openClient = null;
      store.setState({ display: null, playedPulses: [] });
    },
    issueCommand(action) {
      openClient?.issueCommand(action, getWatchTimeMs());
      runTick();
    },
    dismissCommandError() {
      openClient?.dismissCommandError();
      runTick();
    },
  };
}

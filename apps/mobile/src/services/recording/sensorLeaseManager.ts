import { CodedError } from '@luffline/core';

import type { Unsubscribe } from '@/ports/subscription';
import type { SensorStatusStore } from '@/store/sensorStatusStore';

import type { ServiceContext } from '../context';
import { isPreciseAccess, type SensorDriver } from './sensorDriver';

/** Calling it again has no effect. */
export type ReleaseLease = () => void;

/** Shares the sensors and background execution between the recorder and the start timer. */
export interface SensorLeaseManager {
  store: SensorStatusStore;
  /**
   * Keeps the sensors on until every lease is released, and calls `onTick` about every 100 ms.
   * Without location access the ticks continue only while the app is in the foreground.
   */
  acquireLease(onTick?: () => void): ReleaseLease;
  /**
   * Resolves once the sensors run for a lease that the caller holds. Prompts for location access
   * if it can, and rejects with `noLocationAccess` or `sensorStartDenied`.
   */
  ensureRunning(): Promise<void>;
  /** Shows the system's location prompts where they are still due. */
  requestLocationAccess(): Promise<void>;
}

interface SensorLeaseManagerDependencies extends Pick<ServiceContext, 'ports' | 'i18n'> {
  sensorStatusStore: SensorStatusStore;
  driver: SensorDriver;
  /** Called on each tick, before the leases' listeners. */
  onTick(): void;
}

/** Neither platform has an event for a change of location access. */
const ACCESS_POLL_INTERVAL_MS = 5000;

export async function launchSensorLeaseManager({
  ports: { appState, background, clock, crashReporter, permissions },
  i18n,
  sensorStatusStore,
  driver,
  onTick,
}: SensorLeaseManagerDependencies): Promise<SensorLeaseManager> {
  const leases = new Set<{ onTick?(): void }>();
  let unsubscribeFromTicks: Unsubscribe | null = null;
  let nextPollT = Infinity;

  async function reconcileSensors(): Promise<void> {
    nextPollT = Infinity;
    await driver.reconcileSensors(leases.size > 0);
    nextPollT = clock.getTimeMs() + ACCESS_POLL_INTERVAL_MS;
  }

  function handleTick(): void {
    if (clock.getTimeMs() >= nextPollT) void reconcileSensors();
    for (const listener of [{ onTick }, ...leases]) {
      try {
        listener.onTick?.();
      } catch (error) {
        // An uncaught error would end the process, and the recording with it.
        crashReporter.reportError(error, 'handleTick');
      }
    }
  }

  async function requestLocationAccess(): Promise<void> {
    await permissions.requestLocationAccess({
      title: i18n.t('onboarding.disclosure.title'),
      message: i18n.t('onboarding.disclosure.message'),
      acceptLabel: i18n.t('onboarding.disclosure.accept'),
      declineLabel: i18n.t('onboarding.disclosure.decline'),
    });
    await reconcileSensors();
  }

  appState.subscribe((isForeground) => {
    if (isForeground) void reconcileSensors();
  });
  await reconcileSensors();

  return {
    store: sensorStatusStore,
    requestLocationAccess,

    acquireLease(onLeaseTick) {
      const lease = { onTick: onLeaseTick };
      leases.add(lease);
      if (leases.size === 1) sensorStatusStore.setState({ isLeased: true });
      unsubscribeFromTicks ??= background.subscribeToTicks(handleTick);
      void reconcileSensors();
      return () => {
        if (!leases.delete(lease) || leases.size > 0) return;
        unsubscribeFromTicks?.();
        unsubscribeFromTicks = null;
        sensorStatusStore.setState({ isLeased: false });
        void reconcileSensors();
      };
    },

    async ensureRunning() {
      await reconcileSensors();
      if (
        !isPreciseAccess(sensorStatusStore.getState().locationAccess) &&
        appState.isForeground()
      ) {
        await requestLocationAccess();
      }
      const { isRunning, locationAccess } = sensorStatusStore.getState();
      if (isRunning) return;
      throw new CodedError(
        isPreciseAccess(locationAccess)
          ? 'live.errors.sensorStartDenied'
          : 'live.errors.noLocationAccess',
        `sensors did not start with locationAccess ${locationAccess}`,
      );
    },
  };
}

import type { DeviceOrientation } from '@luffline/core';

import type { Fix } from '@/ports/sensors';
import type { LocationAccess } from '@/ports/permissions';
import type { Unsubscribe } from '@/ports/subscription';
import type { SensorStatusStore } from '@/store/sensorStatusStore';

import type { ServiceContext } from '../context';

export interface SensorDriver {
  /**
   * Reads the location access, then starts or stops GPS, motion and background execution to match
   * it and `isRequired`. Calls run one at a time, and never reject.
   */
  reconcileSensors(isRequired: boolean): Promise<void>;
}

interface SensorDriverDependencies extends Pick<ServiceContext, 'ports' | 'i18n'> {
  sensorStatusStore: SensorStatusStore;
  onFixes(fixes: Fix[]): void;
  onOrientation(orientation: DeviceOrientation): void;
}

export function isPreciseAccess(access: LocationAccess): access is 'always' | 'whileInUse' {
  return access === 'always' || access === 'whileInUse';
}

export function launchSensorDriver({
  ports: { appState, background, clock, crashReporter, location, motion, permissions },
  i18n,
  sensorStatusStore,
  onFixes,
  onOrientation,
}: SensorDriverDependencies): SensorDriver {
  let unsubscribeFromMotion: Unsubscribe | null = null;
  // iOS restores the location task of a killed process.
  let lastOperation = location.stopUpdates().catch(reportError);

  function reportError(error: unknown): void {
    crashReporter.reportError(error, 'reconcileSensors');
  }

  async function stopSensors(): Promise<void> {
    sensorStatusStore.setState({ isRunning: false });
    unsubscribeFromMotion?.();
    unsubscribeFromMotion = null;
    await Promise.all([location.stopUpdates(), background.stopExecution()]);
  }

  async function startSensors(): Promise<void> {
    const startT = clock.getTimeMs();
    try {
      await background.startExecution({
        title: i18n.t('live.backgroundNotification.title'),
        body: i18n.t('live.backgroundNotification.body'),
      });
      // The first batch can hold a cached fix from an earlier position.
      await location.startUpdates((fixes) => onFixes(fixes.filter(({ t }) => t >= startT)));
    } catch (error) {
      // In the background a rejection is expected, and `isRunning` reports it.
      if (appState.isForeground()) reportError(error);
      await stopSensors();
      return;
    }
    sensorStatusStore.setState({ isRunning: true });
    unsubscribeFromMotion = motion.subscribe(onOrientation);
  }

  async function applyRequirement(isRequired: boolean): Promise<void> {
    const locationAccess = await permissions.getLocationAccess();
    const { isRunning, locationAccess: previousAccess } = sensorStatusStore.getState();
    if (locationAccess !== previousAccess) sensorStatusStore.setState({ locationAccess });

    const shouldRun = isRequired && isPreciseAccess(locationAccess);
    // With while-in-use access, a background start delivers nothing on iOS and crashes Android 14.
    const canStart = appState.isForeground() || locationAccess === 'always';
    if (isRunning && !shouldRun) await stopSensors();
    if (!isRunning && shouldRun && canStart) await startSensors();
  }

  return {
    reconcileSensors(isRequired) {
      lastOperation = lastOperation.then(() => applyRequirement(isRequired)).catch(reportError);
      return lastOperation;
    },
  };
}

import type { RecorderStore } from '@/store/recorderStore';

import type { ServiceContext } from '../context';

const NOTIFICATION_ID = 'recording-watchdog';
const TIMEOUT_MS = 90_000;
const RENEWAL_INTERVAL_MS = 30_000;

/**
 * A killed or suspended process cannot notify, so a recording keeps postponing a scheduled
 * notification. The system delivers it once the renewals stop.
 */
export function launchWatchdog(
  { ports: { clock, crashReporter, notifications }, i18n }: Pick<ServiceContext, 'ports' | 'i18n'>,
  recorderStore: RecorderStore,
): { handleTick(): void } {
  let nextRenewalT = -Infinity;
  const reportError = (error: unknown): void => crashReporter.reportError(error, 'updateWatchdog');

  function renewNotification(): void {
    const nowMs = clock.getTimeMs();
    if (recorderStore.getState().status !== 'recording' || nowMs < nextRenewalT) return;
    nextRenewalT = nowMs + RENEWAL_INTERVAL_MS;
    notifications
      .scheduleNotification({
        id: NOTIFICATION_ID,
        t: nowMs + TIMEOUT_MS,
        title: i18n.t('live.problems.interruption.title'),
        body: i18n.t('live.problems.interruption.message'),
      })
      .catch(reportError);
  }

  function cancelNotification(): void {
    nextRenewalT = -Infinity;
    notifications.cancelNotification(NOTIFICATION_ID).catch(reportError);
  }

  // The previous process may have left one.
  cancelNotification();

  recorderStore.subscribe(({ status }, previousState) => {
    renewNotification();
    if (status !== 'recording' && previousState.status === 'recording') cancelNotification();
  });

  return { handleTick: renewNotification };
}

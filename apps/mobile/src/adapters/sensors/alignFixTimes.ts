import type { Clock } from '@/ports/clock';
import type { LocationPort } from '@/ports/sensors';

/** Converts fix times from the system time to `clock`, which ignores a step of the system time. */
export function alignFixTimes(location: LocationPort, clock: Clock): LocationPort {
  return {
    stopUpdates: location.stopUpdates,
    startUpdates: (onFixes) =>
      location.startUpdates((fixes) => {
        const offsetMs = clock.getTimeMs() - Date.now();
        onFixes(fixes.map((fix) => ({ ...fix, t: fix.t + offsetMs })));
      }),
  };
}

import { NO_CALIBRATION } from '@luffline/core';
import { formatSentence } from '@luffline/dev/trackFiles/formatNmea';
import type { InstrumentSettings } from '@luffline/protocol';

import type { TestPhone } from './launchTestPhone';
import { flushPromises } from './recordTrack';

/** A heading of 040°, 5.5 kn through the water, 15° of heel, and 12 kn of wind from 000°. */
export const INSTRUMENT_TEXT = [
  'IIHDT,40,T',
  'IIVHW,,T,,M,5.5,N,,K',
  'IIXDR,A,15,D,HEEL',
  'WIMWV,320,T,12,N,A',
]
  .map(formatSentence)
  .join('');

/** Gives the active boat instruments, and runs the tick that opens the socket. */
export async function connectInstruments(
  { clock, services }: TestPhone,
  overrides: Partial<InstrumentSettings> = {},
) {
  const instruments = {
    ...NO_CALIBRATION,
    isEnabled: true,
    host: '127.0.0.1',
    port: 10_110,
    ...overrides,
  };
  services.boats.updateBoat(services.boats.findActiveBoat().id, { instruments });
  clock.advanceBy(100);
  await flushPromises();
}

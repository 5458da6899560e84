import { act } from '@testing-library/react-native';

import type { TestPhone } from './launchTestPhone';

/** Advances the phone's clock, and renders the updates that result. */
export function advanceClock({ clock }: TestPhone, durationMs: number) {
  return act(async () => clock.advanceBy(durationMs));
}

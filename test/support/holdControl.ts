import { setTimeout } from 'node:timers/promises';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { HOLD_DURATION_MS } from '@/components/HoldButton';

import { createTouchEvent } from './tapControl';

/** Waits for a hold-to-confirm button with this accessible name, and holds it until it confirms. */
export async function holdControl(name: string | RegExp) {
  fireEvent(await screen.findByRole('button', { name }), 'pressIn', createTouchEvent());
  await act(() => setTimeout(HOLD_DURATION_MS));
}

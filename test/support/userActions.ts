import { setTimeout } from 'node:timers/promises';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { HOLD_DURATION_MS } from '@/components/HoldButton';
import { PAGE_NAMES } from '@/screens/live/pages';

/** Waits for an enabled control with this accessible name, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export async function fillField(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

function createTouchEvent(touch: { timestamp?: number; pageX?: number } = {}) {
  return { nativeEvent: { timestamp: 0, pageX: 100, pageY: 600, ...touch } };
}

/** Presses with a touch that has a time and a position, which `pressControl` omits. */
export async function tapControl(
  name: string | RegExp,
  { durationMs = 50, ...touch }: { timestamp: number; pageX?: number; durationMs?: number },
) {
  const control = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent(control, 'pressIn', createTouchEvent(touch));
    fireEvent(control, 'pressOut', createTouchEvent({ timestamp: touch.timestamp + durationMs }));
    fireEvent.press(control);
  });
}

/** Waits for a hold-to-confirm button with this accessible name, and holds it until it confirms. */
export async function holdControl(name: string | RegExp) {
  fireEvent(await screen.findByRole('button', { name }), 'pressIn', createTouchEvent());
  await act(() => setTimeout(HOLD_DURATION_MS));
}

/** Runs the gesture that has `testId` from start to end. The first event activates it. */
export async function fireGesture(testId: string, ...events: Record<string, number>[]) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), [events[0], ...events]));
}

/** Turns the pages of Live Session until the one with `title` is in view. */
export async function openLivePage(title: string) {
  for (let pressCount = 0; pressCount < PAGE_NAMES.length; pressCount += 1) {
    if (screen.queryByRole('heading', { name: title })) return;
    await pressControl('Next page');
  }
  throw new Error(`Live Session has no page with title ${title}`);
}

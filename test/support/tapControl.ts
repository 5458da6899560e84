import { act, fireEvent, screen } from '@testing-library/react-native';

export function createTouchEvent(touch: { timestamp?: number; pageX?: number } = {}) {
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

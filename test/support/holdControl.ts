import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a hold-to-confirm button with this accessible name, and holds it. */
export async function holdControl(name: string | RegExp) {
  const control = await screen.findByRole('button', { name });
  await act(async () => void fireEvent(control, 'longPress'));
}

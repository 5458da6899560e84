import { setTimeout } from 'node:timers/promises';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchTestPhone } from '@test/support/launchTestPhone';
import { renderWithServices } from '@test/support/renderWithServices';

import { HOLD_DURATION_MS, HoldButton } from './HoldButton';

async function renderButton() {
  const handleConfirm = jest.fn();
  renderWithServices(
    await launchTestPhone(),
    <HoldButton icon="stop-outline" label="Stop" hint="Hold" onConfirm={handleConfirm} />,
  );
  return { button: screen.getByRole('button'), handleConfirm };
}

function createTouchEvent(pageX: number) {
  return {
    persist() {},
    currentTarget: { measure: (onMeasure) => onMeasure(0, 0, 140, 64, 170, 490) },
    nativeEvent: { pageX, pageY: 520 },
  };
}

test('a hold confirms although the finger slides 20 points', async () => {
  const { button, handleConfirm } = await renderButton();

  await act(async () => {
    button.props.onResponderGrant(createTouchEvent(200));
    button.props.onResponderMove(createTouchEvent(220));
    await setTimeout(HOLD_DURATION_MS);
  });

  expect(handleConfirm).toHaveBeenCalledTimes(1);
});

test('a hold that is released early does not confirm', async () => {
  const { button, handleConfirm } = await renderButton();

  fireEvent(button, 'pressIn', createTouchEvent(200));
  fireEvent(button, 'pressOut', createTouchEvent(200));
  await act(() => setTimeout(HOLD_DURATION_MS));

  expect(handleConfirm).not.toHaveBeenCalled();
});

test.each(['accessibilityTap', 'accessibilityAction'])(
  '%s confirms immediately',
  async (eventName) => {
    const { button, handleConfirm } = await renderButton();

    fireEvent(button, eventName);

    expect(handleConfirm).toHaveBeenCalledTimes(1);
  },
);

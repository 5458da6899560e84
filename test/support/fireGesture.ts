import { act } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Runs the gesture that has `testId` from start to end. The first event activates it. */
export async function fireGesture(testId: string, ...events: Record<string, number>[]) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), [events[0], ...events]));
}

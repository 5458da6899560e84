import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { TrackThumbnail } from '@/components/sessions/TrackThumbnail';
import { ToastView } from '@/components/ToastView';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { launchRecordingPhone } from '@test/support/recordTrack';
import { renderApp } from '@test/support/renderApp';
import { seedSession } from '@test/support/seedPhone';
import { pressControl } from '@test/support/userActions';

function setWindow(width: number, height: number, fontScale = 1) {
  Dimensions.set({ window: { width, height, fontScale, scale: 2 } });
}

beforeEach(() => setWindow(390, 844));

test('a toast that is taller than the header repeats the countdown', async () => {
  const phone = await launchTestPhone();
  phone.services.start.timer.startTimer();
  phone.services.toastStore.getState().showToast({ message: 'Saved' });
  await renderApp(phone);

  const layout = { width: 320, height: 68 };
  fireEvent(screen.getByText('Saved'), 'layout', { nativeEvent: { layout } });

  expect(screen.getAllByText('5:00')).toHaveLength(2);
});

test('a toast does not cover the Back button', async () => {
  const phone = await launchTestPhone();
  phone.services.toastStore.getState().showToast({ message: 'Saved' });

  await renderApp(phone, '/settings');

  expect(screen.UNSAFE_getByType(ToastView).findByType('View')).toHaveStyle({ left: 52 });
});

test('locking Live Session scrolls back to the metrics', async () => {
  await renderApp((await launchRecordingPhone()).phone, '/live');
  const scrollToMock = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await pressControl('Lock the screen against touches');

  expect(scrollToMock).toHaveBeenCalledWith({ y: 0 });
});

test('Live Session has compact controls on a small phone', async () => {
  setWindow(320, 568);

  await renderApp((await launchRecordingPhone()).phone, '/live');

  expect(screen.getByRole('button', { name: 'Timer' })).toHaveStyle({ flexDirection: 'column' });
});

test.each([
  [320, 568, 1],
  [400, 850, 1.25],
])('at %d by %d points, Live Session limits the font scale to %d', async (width, height, scale) => {
  setWindow(width, height, 2);

  await renderApp((await launchRecordingPhone()).phone, '/live');

  expect(screen.getByText('Mark wind')).toHaveProp('maxFontSizeMultiplier', scale);
});

test('a session row omits its thumbnail for large text', async () => {
  setWindow(320, 568, 2);
  const phone = await launchTestPhone();
  await seedSession(phone);

  await renderApp(phone, '/sessions');
  await screen.findByText('Club race');

  expect(screen.UNSAFE_queryByType(TrackThumbnail)).toBeNull();
});

test('Session Summary shows a name in full that the header truncates', async () => {
  const name = 'Inland Championship, day two, races four to six';
  const phone = await launchTestPhone();

  await renderApp(phone, `/sessions/${await seedSession(phone, { name })}`);

  expect(screen.getByText(name)).toBeOnTheScreen();
});

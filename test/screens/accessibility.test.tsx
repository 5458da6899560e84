import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { launchTestPhone } from '@test/support/launchTestPhone';
import { openSummary } from '@test/support/openSummary';
import { launchRecordingPhone, playStraightTrack } from '@test/support/recordTrack';
import { renderApp } from '@test/support/renderApp';
import { pressControl } from '@test/support/userActions';

describe('VoiceOver', () => {
  const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
  const listAnnouncements = () => announceMock.mock.calls.map(([message]) => message);

  beforeEach(() => announceMock.mockClear());

  test('announces a toast once while a sheet is open', async () => {
    const { phone } = await openSummary();
    await pressControl('Session actions');

    act(() => phone.services.toastStore.getState().showToast({ message: 'Saved' }));

    expect(listAnnouncements()).toEqual(['Saved']);
  });

  test('announces the error of a field', async () => {
    await renderApp(await launchTestPhone(), '/boats/new');

    await pressControl('Save boat');

    expect(listAnnouncements()).toEqual(['Enter a name.']);
  });

  test('announces Weak GPS', async () => {
    const { phone } = await launchRecordingPhone();
    await renderApp(phone, '/live');

    act(() => playStraightTrack(phone, 3, { accuracyM: 35 }));

    expect(listAnnouncements()).toEqual(['Weak GPS']);
  });
});

test('a numeric field has a Done key', async () => {
  await renderApp(await launchTestPhone(), '/wind');

  expect(screen.getByLabelText('TWD (°)')).toHaveProp('enterKeyHint', 'done');
});

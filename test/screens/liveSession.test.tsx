import { SIMULATOR_POLAR } from '@luffline/dev/simulator';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { THEMES } from '@/theme';
import { START_T } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { launchRecordingPhone, playStraightTrack } from '@test/support/recordTrack';
import { advanceClock, renderApp } from '@test/support/renderApp';
import { seedPolar } from '@test/support/seedPhone';
import { fillField, holdControl, openLivePage, pressControl } from '@test/support/userActions';

function playFixes(phone, durationS: number, overrides = {}) {
  return act(async () => playStraightTrack(phone, durationS, overrides));
}

function changeAccessInSettings({ standIns }, access) {
  return act(async () => {
    standIns.appState.setForeground(false);
    standIns.permissions.setLocationAccess(access);
    standIns.appState.setForeground(true);
  });
}

/** Opens a session that is 3 s old, on 45° at 6 kn. With `polar`, the wind is 0° at 12 kn. */
async function openLiveSession(polar?) {
  const context = await launchRecordingPhone();
  const { phone, sessionId } = context;
  if (polar) {
    const { boats, windRecords } = phone.services.repositories;
    const [{ id: boatId }] = boats.listBoats();
    const wind = { t: START_T, twdDeg: 0, twsKn: 12, source: 'manual' };
    windRecords.saveRecord({ ...wind, id: 'wind', sessionId });
    seedPolar(phone, boatId, polar);
  }
  playStraightTrack(phone, 3);
  await renderApp(phone, '/live');
  return context;
}

describe('values', () => {
  test('the first page shows speed, VMG, % polar and heading', async () => {
    const { phone } = await openLiveSession(SIMULATOR_POLAR);

    await playFixes(phone, 1, { sogKn: 5.8, cogDeg: 40 });

    expect(screen.getByLabelText('Speed over ground, 5.8 knots')).toBeOnTheScreen();
    expect(screen.getByLabelText('VMG, 4.44 knots upwind')).toBeOnTheScreen();
    expect(screen.getByLabelText('% polar, 100 per cent')).toBeOnTheScreen();
    expect(screen.getByLabelText('Heading, 040 degrees')).toBeOnTheScreen();
  });

  test('the Targets page shows the targets', async () => {
    await openLiveSession(SIMULATOR_POLAR);

    await openLivePage('Targets');

    expect(screen.getByLabelText('Target speed, 5.8 knots')).toBeOnTheScreen();
    expect(screen.getByLabelText('Target wind angle, 40 degrees')).toBeOnTheScreen();
    expect(screen.getByLabelText('Share of target VMG, 95 per cent')).toBeOnTheScreen();
  });

  test('a boat without a polar has no Targets page', async () => {
    await openLiveSession();

    expect(screen.getByRole('button', { name: 'Next page' })).toHaveAccessibilityValue({
      text: 'Page 1 of 6',
    });
  });

  test('on a reach, the three target cells have the note "no target"', async () => {
    const { phone } = await openLiveSession(SIMULATOR_POLAR);
    await playFixes(phone, 20, { sogKn: 6, cogDeg: 90 });

    await openLivePage('Targets');

    expect(screen.getAllByText('no target')).toHaveLength(3);
  });

  test('a target outside the polar is marked as estimated', async () => {
    await openLiveSession({ twsBins: [12], twaBins: [52, 90], targets: [[6], [7]] });

    expect(screen.getByLabelText(/^% polar, \d+ per cent estimated$/)).toBeOnTheScreen();
  });

  test('a fix re-renders only the cells whose text changed', async () => {
    const { phone } = await openLiveSession(SIMULATOR_POLAR);
    const names = ['Speed over ground', 'VMG', '% polar', 'Heading', 'Pause', 'Next page'];
    // Each render of a component gives its host view a new props object.
    const getProps = (name: string) => screen.getByLabelText(new RegExp(`^${name}`)).props;
    const previousProps = names.map(getProps);

    await playFixes(phone, 1, { sogKn: 6.02, cogDeg: 44.9 });

    const renderedNames = names.filter((name, index) => getProps(name) !== previousProps[index]);
    expect(renderedNames).toEqual(['VMG']);
  });

  test('a value turns grey after 5 s without a fix', async () => {
    const { phone } = await openLiveSession();

    await advanceClock(phone, 5000);

    expect(screen.getByText('6.0')).toHaveStyle({ color: THEMES.day.colors.secondaryText });
  });

  test('Mark wind gives the session a VMG', async () => {
    await openLiveSession();

    await pressControl('Mark wind');
    await fillField('TWD (°)', '0');
    await pressControl('Mark this wind');

    expect(await screen.findByLabelText('VMG, 4.24 knots upwind')).toBeOnTheScreen();
  });

  test('the empty VMG cell leads to Wind Entry and back', async () => {
    await openLiveSession();

    await pressControl('VMG, Tap to set wind');
    await fillField('TWD (°)', '180');
    await pressControl('Save wind');

    expect(await screen.findByLabelText('VMG, 4.24 knots downwind')).toBeOnTheScreen();
  });

  test('Level, from the heel cell, makes it show heel', async () => {
    const { phone } = await openLiveSession();

    await pressControl('Heel, Tap to level');
    await pressControl('Flat, top towards the bow');
    await playFixes(phone, 1, { heelDeg: 17 });

    expect(screen.getByLabelText('Heel, 17 degrees to starboard')).toBeOnTheScreen();
  });
});

describe('problems', () => {
  test('a fix worse than 25 m shows Weak GPS and its accuracy', async () => {
    const { phone } = await openLiveSession();

    await playFixes(phone, 1, { accuracyM: 26 });

    expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
    expect(screen.getByText('GPS ±26 m')).toBeOnTheScreen();
  });

  test('fixes that are too inaccurate to store show the status No track', async () => {
    const { phone } = await openLiveSession();

    await playFixes(phone, 10, { accuracyM: 80 });

    expect(screen.getByText('GPS is too weak to record')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveAccessibleName('No track, 0:02');
  });

  test('a full disk is shown', async () => {
    const { phone } = await openLiveSession();
    phone.setDiskFull(true);

    await playFixes(phone, 1);

    expect(screen.getByText('Storage is full')).toBeOnTheScreen();
  });

  test.each([
    ['denied', 'Location is not allowed'],
    ['approximate', 'Precise location is off'],
    ['servicesOff', 'Location is switched off'],
    ['whileInUse', 'Location is allowed only while in use'],
  ])('access %s shows "%s"', async (access, title) => {
    const { phone } = await openLiveSession();

    await changeAccessInSettings(phone, access);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test.each(['denied', 'approximate', 'servicesOff', 'whileInUse'])(
    'access %s leads to Settings',
    async (access) => {
      const { phone } = await openLiveSession();
      await changeAccessInSettings(phone, access);

      await pressControl('Open Settings');

      expect(phone.standIns.permissions.requests).toContain('settings');
    },
  );
});

describe('controls', () => {
  test('Pause stops the running time', async () => {
    const { phone } = await openLiveSession();

    await pressControl('Pause');
    await playFixes(phone, 10);

    expect(screen.getByLabelText('Paused, 0:02')).toBeOnTheScreen();
  });

  test('a short tap on Stop only shows the hold hint', async () => {
    const { recorder } = await openLiveSession();

    await pressControl('Hold to stop');

    expect(screen.getByText('Press and hold to stop the session.')).toBeOnTheScreen();
    expect(recorder.store.getState().status).toBe('recording');
  });

  test('Stop before any fix returns to Home', async () => {
    await renderApp((await launchRecordingPhone()).phone, '/live');

    await holdControl('Hold to stop');

    expect(await screen.findByText('No sails yet')).toBeOnTheScreen();
  });

  test('Stop before any fix reports that nothing was saved', async () => {
    await renderApp((await launchRecordingPhone()).phone, '/live');

    await holdControl('Hold to stop');

    expect(await screen.findByText(/^No track was recorded/)).toBeOnTheScreen();
  });

  test('a short tap does not release the touch lock', async () => {
    await openLiveSession();
    await pressControl('Lock the screen against touches');

    await pressControl('Hold to unlock');

    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
  });

  test('a hold releases the touch lock', async () => {
    await openLiveSession();
    await pressControl('Lock the screen against touches');

    await holdControl('Hold to unlock');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test.each([true, false])('the wake lock follows isKeepAwakeEnabled %s', async (isEnabled) => {
    const { services, standIns } = (await openLiveSession()).phone;

    await act(async () => services.settingsStore.setState({ isKeepAwakeEnabled: isEnabled }));

    expect(standIns.keepAwake.isScreenKeptAwake()).toBe(isEnabled);
  });
});

describe('from other screens', () => {
  test('the recording bar leads back to Live Session', async () => {
    await renderApp((await launchRecordingPhone()).phone, '/settings');

    await pressControl(/Recording/);

    expect(await screen.findByLabelText('Hold to stop')).toBeOnTheScreen();
  });

  test('returning from the timer by the recording bar leaves only Home beneath', async () => {
    await openLiveSession();
    await pressControl('Timer');
    await pressControl(/Recording/);

    await act(async () => router.back());

    expect(screen.getByText('No sails yet')).toBeOnTheScreen();
  });

  test('a link to Live Session without a recording opens Home', async () => {
    await renderApp(await launchTestPhone(), '/live');

    expect(await screen.findByText('No sails yet')).toBeOnTheScreen();
  });
});

test.each(['Mark wind', 'Heel, Tap to level'])(
  'the sheet of "%s" repeats the countdown',
  async (name) => {
    const { phone } = await openLiveSession();
    act(() => phone.services.start.timer.startTimer());

    await pressControl(name);

    expect(screen.getAllByText('To the gun')).toHaveLength(2);
  },
);

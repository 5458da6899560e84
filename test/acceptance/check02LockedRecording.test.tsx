import { runSimulation } from '@luffline/dev/simulator';
import { act, screen } from '@testing-library/react-native';

import { launchTestPhone } from '@test/support/launchTestPhone';
import { playTrack } from '@test/support/recordTrack';
import { renderApp } from '@test/support/renderApp';
import { seedBoat } from '@test/support/seedPhone';
import { holdControl, pressControl } from '@test/support/userActions';

async function recordFiveMinutesLocked() {
  const phone = await launchTestPhone();
  seedBoat(phone);
  await renderApp(phone);
  await pressControl('Start Session');
  await screen.findByText('Waiting for GPS');
  await act(async () => {
    phone.standIns.appState.setForeground(false);
    playTrack(phone, runSimulation({ durationS: 300 }).trackPoints);
    phone.standIns.appState.setForeground(true);
  });
  await holdControl('Hold to stop');
  return phone.services.repositories;
}

test('check 2: five minutes with the screen locked save 300 track points', async () => {
  const { sessions, tracks } = await recordFiveMinutesLocked();

  const [session] = sessions.listSessions();
  expect(tracks.listPoints(session.id)).toHaveLength(300);
});

test('check 2: Stop opens the summary of the locked recording', async () => {
  await recordFiveMinutesLocked();

  expect(await screen.findByLabelText('Time sailed, 4:59')).toBeOnTheScreen();
});

import { findNearestByTime } from '@luffline/core';
import { runSimulation } from '@luffline/dev/simulator';
import { act, screen } from '@testing-library/react-native';

import { setUpTestServer } from '@test/server/setUpTestServer';
import { NORTHERLY_WIND } from '@test/support/buildTrack';
import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { renderApp, waitForRequests } from '@test/support/renderApp';
import { seedSession } from '@test/support/seedPhone';
import { seedCoveredSession, seedWeather } from '@test/support/seedWeather';
import { makePro } from '@test/support/setPro';
import { pressControl } from '@test/support/userActions';

const server = setUpTestServer();
let phone: TestPhone;

beforeEach(async () => {
  await seedWeather(server);
  phone = await launchTestPhone({ apiUrl: server.url });
});

async function openConditions(sessionId?: string) {
  sessionId ??= await seedCoveredSession(phone, NORTHERLY_WIND);
  await renderApp(phone, `/sessions/${sessionId}?tab=conditions`);
  await waitForRequests(phone);
}

describe('Conditions', () => {
  test('shows a free user the wind source', async () => {
    await openConditions();

    expect(screen.getByText('Entered by you')).toBeOnTheScreen();
  });

  test('locks waves and current for a free user', async () => {
    await openConditions();

    expect(screen.getByRole('button', { name: 'Unlock waves and current' })).toBeOnTheScreen();
  });

  describe('on Pro', () => {
    beforeEach(() => makePro(phone, server));

    test('fetches and shows the waves and current', async () => {
      await openConditions();

      expect(screen.getByLabelText('Average wave height, 1.2 metres')).toBeOnTheScreen();
      expect(screen.getByLabelText('Current sets towards, 090 degrees')).toBeOnTheScreen();
    });

    test('shows the metres that the current moved the boat on a leg', async () => {
      await openConditions();

      expect(
        screen.getByLabelText(/^Reach 1.*Drift 100 metres, Current gain \+100 metres/),
      ).toBeOnTheScreen();
    });

    test('shows the shift gain of a logged beat beside its current gain', async () => {
      const { trackPoints, trueWind } = runSimulation({ twsKn: 18, durationS: 1800 });
      const loggedPoints = trackPoints.map((point) => ({
        ...point,
        twdDeg: findNearestByTime(trueWind, point.t).twdDeg,
      }));

      await openConditions(await seedSession(phone, { trackPoints: loggedPoints }));

      expect(
        screen.getAllByLabelText(/^Beat 1.*Current gain -\d+ metres, Shift gain [+-]\d+ metres/)[0],
      ).toBeOnTheScreen();
    });

    test('draws a selected leg through the water', async () => {
      await openConditions();

      await pressControl(/^Reach 1.*Drift/);

      expect(screen.getByText('Through the water')).toBeOnTheScreen();
      expect(screen.getByText('Drift 100 m to 090°')).toBeOnTheScreen();
    });

    test('shows a notice when the models have no coverage', async () => {
      await server.repositories.weather.deleteFieldsBefore(Infinity);

      await openConditions();

      expect(screen.getByText(/models do not cover this place and time/)).toBeOnTheScreen();
    });

    test('shows a notice when it is offline', async () => {
      phone.standIns.network.setOnline(false);

      await openConditions();

      expect(screen.getByText('You are offline')).toBeOnTheScreen();
    });

    test('asks for a new sign-in after the sign-in has ended', async () => {
      phone.services.account.credentials.store.setState({ isAuthenticated: false });

      await openConditions();

      expect(screen.getByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
    });

    test('fetches the waves and current on reconnection', async () => {
      phone.standIns.network.setOnline(false);
      await openConditions();

      act(() => phone.standIns.network.setOnline(true));
      await waitForRequests(phone);

      expect(screen.getByLabelText('Average wave height, 1.2 metres')).toBeOnTheScreen();
    });
  });
});

import { act, screen } from '@testing-library/react-native';

import { launchCoachPhone } from '@test/coach/launchCoachPhone';
import { setUpTestServer } from '@test/server/setUpTestServer';
import type { TestPhone } from '@test/support/launchTestPhone';
import { openSummary } from '@test/support/openSummary';
import { renderApp, waitForRequests } from '@test/support/renderApp';
import { fillField, pressControl } from '@test/support/userActions';

const server = setUpTestServer();

async function openSession(
  urlSuffix: string,
  simulationSeed?: Parameters<typeof launchCoachPhone>[1],
) {
  const { phone, sessionId } = await launchCoachPhone(server, simulationSeed);
  await renderApp(phone, `/sessions/${sessionId}${urlSuffix}`);
  await waitForRequests(phone);
  return phone;
}

async function sendQuestion(phone: TestPhone, question: string) {
  await fillField('Your question', question);
  await pressControl('Send');
  await waitForRequests(phone);
}

test.each(['?tab=coach', '/coach'])('%s is locked for a free user', async (urlSuffix) => {
  await openSummary({ urlSuffix });

  expect(await screen.findByRole('button', { name: 'Unlock the coach' })).toBeOnTheScreen();
});

describe('Ask Coach', () => {
  test('answers a suggested question in the chat', async () => {
    const phone = await openSession('?tab=coach');

    await pressControl('Which was my worst tack?');
    await waitForRequests(phone);

    expect(await screen.findByText(/^Tack \d+ of \d+ .* was worst/)).toBeOnTheScreen();
  });
});

describe('Coach Chat', () => {
  test('clears the field after sending', async () => {
    await sendQuestion(await openSession('/coach'), 'How were my tacks?');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
  });

  test('asks for a new sign-in while a question waits for one', async () => {
    const phone = await openSession('/coach');
    act(() => phone.services.account.credentials.store.setState({ isAuthenticated: false }));

    await sendQuestion(phone, 'How were my tacks?');

    expect(screen.getByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
  });

  test('keeps the typed question when it cannot be stored', async () => {
    const phone = await openSession('/coach');
    phone.setDiskFull(true);

    await sendQuestion(phone, 'How were my tacks?');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('How were my tacks?');
  });

  test('counts characters as the server does', async () => {
    await openSession('/coach');

    await fillField('Your question', 'Waves 🌊');

    expect(screen.getByText('7/500')).toBeOnTheScreen();
  });

  test('disables Send at 501 characters', async () => {
    await openSession('/coach');

    await fillField('Your question', 'a'.repeat(501));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('answers a waiting question when the connection returns', async () => {
    const phone = await openSession('/coach');
    act(() => phone.standIns.network.setOnline(false));
    await sendQuestion(phone, 'How were my tacks?');
    await screen.findByText(/^Waiting for a connection/);

    act(() => phone.standIns.network.setOnline(true));
    await waitForRequests(phone);

    expect(screen.getByText(/^Your tacking was/)).toBeOnTheScreen();
  });

  describe('after a 429', () => {
    async function openRejectedQuestion() {
      const phone = await openSession('/coach');
      server.setFault({ kind: 'rateLimited', path: '/coach', count: 1 });
      await sendQuestion(phone, 'How were my tacks?');
      return phone;
    }

    test('shows the daily limit and its reset time', async () => {
      await openRejectedQuestion();

      expect(
        screen.getByText(
          /daily limit of 30 questions\. You can ask again at \d\d:\d\d on \d+ \w+\./,
        ),
      ).toBeOnTheScreen();
    });

    test('Try again sends the question again', async () => {
      const phone = await openRejectedQuestion();

      await pressControl('Try again');
      await waitForRequests(phone);

      expect(screen.getByText(/^Your tacking was/)).toBeOnTheScreen();
    });

    test('Remove deletes the question', async () => {
      const phone = await openRejectedQuestion();

      await pressControl('Remove');
      await waitForRequests(phone);

      expect(screen.queryByText('How were my tacks?')).toBeNull();
    });
  });
});

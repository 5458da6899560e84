import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchCoachPhone } from '@test/coach/launchCoachPhone';
import { setUpTestServer } from '@test/server/setUpTestServer';
import type { TestPhone } from '@test/support/launchTestPhone';
import { renderApp, waitForRequests } from '@test/support/renderApp';
import { pressControl } from '@test/support/userActions';
import type { TestServer } from '@test/support/startTestServer';

async function openAnsweredChat(server: TestServer) {
  const { phone, sessionId } = await launchCoachPhone(server, { durationS: 200 });
  phone.services.coach.chat.askQuestion(sessionId, 'How were my tacks?');
  await phone.services.account.queue.waitUntilIdle();
  await renderApp(phone, `/sessions/${sessionId}/coach`);
  await waitForRequests(phone);
  return phone;
}

async function reportAnswer(phone: TestPhone) {
  await pressControl('Report this answer');
  fireEvent.press(screen.getByText('Unsafe advice'));
  await pressControl('Send report');
  await waitForRequests(phone);
}

describe("a model's answer", () => {
  const server = setUpTestServer(() => ({
    coachModel: { completeChat: async () => 'Never give way.' },
  }));

  test('is reported with its question and the selected reason', async () => {
    await reportAnswer(await openAnsweredChat(server));

    expect(await server.repositories.answerReports.listReportsSince(0)).toMatchObject([
      { question: 'How were my tacks?', answer: 'Never give way.', reason: 'unsafe' },
    ]);
  });

  test('is reported on reconnection when the phone is offline', async () => {
    const phone = await openAnsweredChat(server);
    act(() => phone.standIns.network.setOnline(false));
    await reportAnswer(phone);

    act(() => phone.standIns.network.setOnline(true));
    await waitForRequests(phone);

    expect(await server.repositories.answerReports.listReportsSince(0)).toHaveLength(1);
  });
});

describe('an answer from the findings', () => {
  const server = setUpTestServer();

  test('has no report button', async () => {
    await openAnsweredChat(server);

    expect(screen.getByText('Coach')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Report this answer' })).toBeNull();
  });
});

import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { createSmtpMailer } from './mailer';

const MESSAGE = {
  to: 'sailor@luffline.test',
  subject: 'Your Luffline code',
  text: 'It is 012345.',
};

let smtpServer: SMTPServer;
let receivedMail;

beforeEach(async () => {
  receivedMail = [];
  smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth({ username, password }, _session, callback) {
      if (password === 'smtp-password') callback(null, { user: username });
      else callback(new Error('Invalid password'));
    },
    async onData(stream, { envelope }, callback) {
      receivedMail.push({ ...envelope, content: await text(stream) });
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => new Promise((resolve) => smtpServer.close(resolve)));

function sendMessage(settings = {}) {
  const mailer = createSmtpMailer({
    host: '127.0.0.1',
    port: smtpServer.server.address().port,
    requireTls: false,
    user: 'luffline',
    password: 'smtp-password',
    from: 'Luffline <no-reply@luffline.test>',
    ...settings,
  });
  return mailer.sendMail(MESSAGE);
}

test('delivers a message to an SMTP server that requires a login', async () => {
  await sendMessage();

  expect(receivedMail).toMatchObject([
    {
      mailFrom: { address: 'no-reply@luffline.test' },
      rcptTo: [{ address: 'sailor@luffline.test' }],
      content: expect.stringMatching(/Subject: Your Luffline code.*It is 012345\./s),
    },
  ]);
});

test('reports a rejected login as a 503', async () => {
  await expect(sendMessage({ password: 'wrong' })).rejects.toMatchObject({ status: 503 });
});

test('sends nothing over an unencrypted connection when TLS is required', async () => {
  await expect(sendMessage({ requireTls: true })).rejects.toMatchObject({ status: 503 });
  expect(receivedMail).toEqual([]);
});

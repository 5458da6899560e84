import { setUpTestServer } from './setUpTestServer';

const server = setUpTestServer(() => ({ trustedProxyCount: 1 }));

test.each([
  ['IPv4 addresses', '192.0.2.N', 6],
  ['IPv4-mapped addresses', '::ffff:192.0.2.N', 6],
  ['IPv6 networks', '2001:db8:0:N::1', 6],
  ['addresses in one IPv6 network', '2001:db8::N', 5],
])(
  '6 code requests from different %s (%s) send %i mails',
  async (_description, pattern, expectedCount) => {
    for (let index = 1; index <= 6; index += 1) {
      await server.sendRequest('POST /auth/code', {
        body: { email: 'sailor@luffline.test' },
        headers: { 'X-Forwarded-For': pattern.replace('N', String(index)) },
      });
    }

    expect(server.sentMail).toHaveLength(expectedCount);
  },
);

import { setUpTestServer } from '@test/server/setUpTestServer';

import { launchPhonePair, syncPhones } from './syncPhones';

const server = setUpTestServer();

test.each(['earlier', 'later'])(
  'the later of two phones’ winds is kept when the %s one syncs first',
  async (firstToSync) => {
    const { phone, otherPhone, sessionId } = await launchPhonePair(server);
    phone.services.weather.wind.saveWind(sessionId, { twdDeg: 100, twsKn: 8 });
    server.advanceTime(1000);
    for (const { clock } of [phone, otherPhone]) clock.advanceBy(1000);
    otherPhone.services.weather.wind.saveWind(sessionId, { twdDeg: 200, twsKn: 12 });
    const [first, second] = firstToSync === 'earlier' ? [phone, otherPhone] : [otherPhone, phone];

    await syncPhones(first, second, first, second, first);

    expect(
      [phone, otherPhone].map(({ services }) => services.weather.wind.listRecords(sessionId)),
    ).toMatchObject([[{ twdDeg: 200 }], [{ twdDeg: 200 }]]);
  },
);

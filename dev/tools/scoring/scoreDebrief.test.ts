import { correlateWithFinish } from './scoreDebrief';

test('correlates the total and each cause with finishing time', () => {
  const boats = [1, 2, 3].map((rank) => ({
    finishT: rank * 1000,
    debrief: { total: { lostS: rank }, losses: [{ cause: 'tacks', lostS: 4 - rank }] },
  }));

  expect(correlateWithFinish(boats)).toEqual({ total: 1, tacks: -1 });
});

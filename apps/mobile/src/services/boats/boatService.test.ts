import { selectActiveBoat } from './boatService';

const BOATS = [
  { id: 'kestrel', accountId: 'account', isRival: false, mergedIds: [] },
  { id: 'irene', accountId: 'account', isRival: false, mergedIds: ['unowned-irene'] },
];

test('selects the boat into which the active boat was merged', () => {
  expect(selectActiveBoat(BOATS, 'unowned-irene').id).toBe('irene');
});

test('selects the first boat when the active boat was deleted', () => {
  expect(selectActiveBoat(BOATS, 'deleted').id).toBe('kestrel');
});

import { launchTestPhone } from '@test/support/launchTestPhone';
import { seedBoat } from '@test/support/seedPhone';

test('rolls back nested writes when the outer work throws', async () => {
  const phone = await launchTestPhone();
  const { boats, runTransaction } = phone.services.repositories;

  const runFailingWork = () =>
    runTransaction(() => {
      seedBoat(phone);
      throw new Error('work failed');
    });

  expect(runFailingWork).toThrow('work failed');
  expect(boats.listBoats()).toEqual([]);
});

test('notifies subscribers once for nested writes', async () => {
  const phone = await launchTestPhone();
  const listener = jest.fn();
  phone.services.databaseStore.subscribe(listener);

  phone.services.repositories.runTransaction(() => [seedBoat(phone), seedBoat(phone)]);

  expect(listener).toHaveBeenCalledTimes(1);
});

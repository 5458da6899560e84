import { randomUUID } from 'node:crypto';

import type { BillingRepository } from '@luffline/server/src/billing/billingRepository';
import type { Subscription } from '@luffline/server/src/billing/schema';

import { insertAccount, type GetRepositories } from './context';

export function describeBillingContract(getRepositories: GetRepositories) {
  describe('billing repository', () => {
    let repository: BillingRepository;
    let subscription: Subscription;
    /** The same purchase under another account. */
    let otherClaim: Subscription;

    beforeEach(async () => {
      repository = getRepositories().billing;
      subscription = {
        store: 'googlePlay',
        purchaseId: randomUUID(),
        accountId: (await insertAccount(getRepositories())).id,
        status: 'active',
        expiresAt: 1_800_000_000_000,
        revalidateAt: 1000,
      };
      otherClaim = { ...subscription, accountId: (await insertAccount(getRepositories())).id };
    });

    test('updates a subscription that its owner claims again', async () => {
      const update = { ...subscription, status: 'expired', revalidateAt: null } as const;
      await repository.claimSubscription(subscription);

      expect(await repository.claimSubscription(update)).toBe(true);
      expect(await repository.listSubscriptions(subscription.accountId)).toEqual([update]);
    });

    test('grants one of two concurrent claims', async () => {
      const results = await Promise.all(
        [subscription, otherClaim].map(repository.claimSubscription),
      );

      expect(results.sort()).toEqual([false, true]);
    });

    test('moves an assigned subscription between accounts', async () => {
      await repository.claimSubscription(subscription);

      await repository.assignSubscription(otherClaim);

      expect(await repository.listSubscriptions(subscription.accountId)).toEqual([]);
      expect(await repository.listSubscriptions(otherClaim.accountId)).toEqual([otherClaim]);
    });

    test.each([
      ['assignSubscription', 'markReplaced'],
      ['markReplaced', 'assignSubscription'],
    ] as const)('omits a subscription after %s and %s', async (firstMethod, secondMethod) => {
      await repository[firstMethod](subscription);
      await repository[secondMethod](subscription);

      expect(await repository.listSubscriptions(subscription.accountId)).toEqual([]);
    });

    test('releases the purchase of a deleted account', async () => {
      await repository.claimSubscription(subscription);

      await getRepositories().auth.deleteAccount(subscription.accountId);

      expect(await repository.claimSubscription(otherClaim)).toBe(true);
    });

    test('replaces and counts the grants of each source separately', async () => {
      const { billing } = getRepositories();
      const { id: accountId } = await insertAccount(getRepositories());
      await billing.saveGrant({ accountId, source: 'sandbox', expiresAt: 1000 });
      await billing.saveGrant({ accountId, source: 'operator', expiresAt: 2000 });
      await billing.saveGrant({ accountId, source: 'sandbox', expiresAt: 3000 });

      expect(new Set(await billing.listGrants(accountId))).toEqual(
        new Set([
          { accountId, source: 'operator', expiresAt: 2000, grantCount: 1 },
          { accountId, source: 'sandbox', expiresAt: 3000, grantCount: 2 },
        ]),
      );
    });
  });
}

import { randomUUID } from 'node:crypto';

import type { AuthRepository } from '@luffline/server/src/auth/authRepository';
import type { Account } from '@luffline/server/src/auth/schema';

import { insertAccount, type GetRepositories } from './context';

export function describeAuthContract(getRepositories: GetRepositories) {
  describe('auth repository', () => {
    let repository: AuthRepository;
    let account: Account;

    beforeEach(async () => {
      repository = getRepositories().auth;
      account = await insertAccount(getRepositories());
    });

    async function insertToken({ accountId = account.id, expiresAt = 5000 } = {}) {
      const tokenHash = randomUUID();
      await repository.insertToken({ tokenHash, accountId, expiresAt });
      return tokenHash;
    }

    async function hasTokens(...tokenHashes: string[]) {
      const lookups = tokenHashes.map((tokenHash) => repository.findAccountByToken(tokenHash, 0));
      return (await Promise.all(lookups)).map(Boolean);
    }

    function saveCode(fields = {}) {
      const code = { codeHash: 'a', pendingPasswordHash: null, networkId: 'home', expiresAt: 5000 };
      return repository.saveCode({ email: account.email, ...code, ...fields });
    }

    test('finds an account by email', async () => {
      expect(await repository.findAccountByEmail(account.email)).toEqual(account);
    });

    test('reports that an account exists', async () => {
      expect(await repository.hasAccount(account.id)).toBe(true);
    });

    test('returns the existing account for a taken email', async () => {
      const duplicate = { ...account, id: randomUUID(), passwordHash: null };

      expect(await repository.findOrCreateAccount(duplicate)).toEqual(account);
    });

    test('finds an account by token until the token expires', async () => {
      const tokenHash = await insertToken();

      expect(await repository.findAccountByToken(tokenHash, 4999)).toEqual(account);
      expect(await repository.findAccountByToken(tokenHash, 5000)).toBeUndefined();
    });

    test('deletes one token', async () => {
      const tokenHashes = [await insertToken(), await insertToken()];

      await repository.deleteToken(tokenHashes[0]);

      expect(await hasTokens(...tokenHashes)).toEqual([false, true]);
    });

    test('deletes only expired tokens', async () => {
      const tokenHashes = [await insertToken({ expiresAt: 1000 }), await insertToken()];

      await repository.deleteTokensExpiredBefore(2000);

      expect(await hasTokens(...tokenHashes)).toEqual([false, true]);
    });

    test('replaces a password', async () => {
      await repository.replacePassword(account.id, 'new-hash');

      expect((await repository.findAccountByEmail(account.email))?.passwordHash).toBe('new-hash');
    });

    test("deletes only that account's tokens when it replaces a password", async () => {
      const { id: accountId } = await insertAccount(getRepositories());
      const tokenHashes = [await insertToken(), await insertToken({ accountId })];

      await repository.replacePassword(account.id, 'new-hash');

      expect(await hasTokens(...tokenHashes)).toEqual([false, true]);
    });

    test('deletes an account with its tokens', async () => {
      const tokenHash = await insertToken();

      await repository.deleteAccount(account.id);

      expect(await repository.hasAccount(account.id)).toBe(false);
      expect(await hasTokens(tokenHash)).toEqual([false]);
    });

    test('replaces a code and keeps its pending password', async () => {
      await saveCode({ pendingPasswordHash: 'pending' });

      await saveCode({ codeHash: 'b' });

      expect(await repository.listValidCodes(account.email, 0)).toMatchObject([
        { codeHash: 'b', pendingPasswordHash: 'pending' },
      ]);
    });

    test('lists the unexpired code of each network, oldest first', async () => {
      await saveCode({ networkId: 'club', expiresAt: 4000 });
      await saveCode({ networkId: 'home', expiresAt: 3000 });
      await saveCode({ networkId: 'office', expiresAt: 2000 });

      const codes = await repository.listValidCodes(account.email, 2000);

      expect(codes.map(({ networkId }) => networkId)).toEqual(['home', 'club']);
    });

    test('recognises a network only for the account that it was saved for', async () => {
      const otherAccount = await insertAccount(getRepositories());

      await repository.saveKnownNetwork(account.id, 'home');

      expect(await repository.isKnownNetwork(account.email, 'home')).toBe(true);
      expect(await repository.isKnownNetwork(account.email, 'club')).toBe(false);
      expect(await repository.isKnownNetwork(otherAccount.email, 'home')).toBe(false);
    });

    test('lets one of two concurrent calls delete a code', async () => {
      await saveCode();

      const results = await Promise.all(
        [1, 2].map(() => repository.deleteCode(account.email, 'a')),
      );

      expect(results.sort()).toEqual([false, true]);
    });

    test.each([
      ['b', false],
      [undefined, true],
    ])('answers a deletion of code "a" by hash %s with %s', async (codeHash, expectedResult) => {
      await saveCode();

      expect(await repository.deleteCode(account.email, codeHash)).toBe(expectedResult);
    });

    test.each([
      [1000, false],
      [3000, true],
    ])(
      'after a cleanup at 2000, a code that expires at %i exists: %s',
      async (expiresAt, exists) => {
        await saveCode({ expiresAt });

        await repository.deleteCodesExpiredBefore(2000);

        expect(await repository.deleteCode(account.email)).toBe(exists);
      },
    );
  });
}

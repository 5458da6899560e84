import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { isPro, makeFree, makePro, PRO_DURATION_MS } from '@test/support/setPro';

let phone: TestPhone;

beforeEach(async () => {
  phone = await launchTestPhone();
  await makePro(phone);
});

function acquireLease({ services, clock }: TestPhone, startedAt = clock.getTimeMs()) {
  return services.account.entitlement.acquireLease(startedAt);
}

test('keeps Pro across a restart without a server', async () => {
  expect(isPro(await phone.restart(PRO_DURATION_MS - 1))).toBe(true);
});

test('ends Pro when the cached entitlement expires', () => {
  phone.clock.advanceBy(PRO_DURATION_MS);

  expect(isPro(phone)).toBe(false);
});

test('keeps Pro past its expiry during a lease', () => {
  acquireLease(phone);

  phone.clock.advanceBy(PRO_DURATION_MS);

  expect(isPro(phone)).toBe(true);
});

test.each([
  [1, true],
  [2, false],
])('after a lapse, releasing %i of 2 leases leaves isPro %s', (releaseCount, expectedIsPro) => {
  const releaseFunctions = [acquireLease(phone), acquireLease(phone)];
  makeFree(phone);

  for (const releaseLease of releaseFunctions.slice(0, releaseCount)) releaseLease();

  expect(isPro(phone)).toBe(expectedIsPro);
});

test('keeps Pro for a lease that resumes after a restart', async () => {
  const startedAt = phone.clock.getTimeMs();
  const restartedPhone = await phone.restart(PRO_DURATION_MS + 1);

  acquireLease(restartedPhone, startedAt);

  expect(isPro(restartedPhone)).toBe(true);
});

test('grants nothing to a lease that starts after Pro has ended', () => {
  phone.clock.advanceBy(PRO_DURATION_MS + 1);

  acquireLease(phone);

  expect(isPro(phone)).toBe(false);
});

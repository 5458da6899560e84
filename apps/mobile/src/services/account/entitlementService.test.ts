import { launchTestPhone, type TestPhone } from '@test/support/launchTestPhone';
import { isPro, makeFree, makePro, PRO_DURATION_MS } from '@test/support/setPro';

let phone: TestPhone;

beforeEach(async () => {
  phone = await launchTestPhone();
  await makePro(phone);
});

function acquireHold({ services, clock }: TestPhone, startedAt = clock.getTimeMs()) {
  return services.account.entitlement.acquireHold(startedAt);
}

test('keeps Pro across a restart without a server', async () => {
  expect(isPro(await phone.restart(PRO_DURATION_MS - 1))).toBe(true);
});

test('ends Pro when the cached entitlement expires', () => {
  phone.clock.advanceBy(PRO_DURATION_MS);

  expect(isPro(phone)).toBe(false);
});

test('keeps Pro past its expiry during a hold', () => {
  acquireHold(phone);

  phone.clock.advanceBy(PRO_DURATION_MS);

  expect(isPro(phone)).toBe(true);
});

test('ends Pro only when the last hold is released', () => {
  const releaseFirstHold = acquireHold(phone);
  const releaseSecondHold = acquireHold(phone);
  makeFree(phone);

  releaseFirstHold();
  expect(isPro(phone)).toBe(true);
  releaseSecondHold();
  expect(isPro(phone)).toBe(false);
});

test('keeps Pro for a hold that resumes after a restart', async () => {
  const startedAt = phone.clock.getTimeMs();
  const restartedPhone = await phone.restart(PRO_DURATION_MS + 1);

  acquireHold(restartedPhone, startedAt);

  expect(isPro(restartedPhone)).toBe(true);
});

test('grants nothing to a hold that starts after Pro has ended', () => {
  phone.clock.advanceBy(PRO_DURATION_MS + 1);

  acquireHold(phone);

  expect(isPro(phone)).toBe(false);
});

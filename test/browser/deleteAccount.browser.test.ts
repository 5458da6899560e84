import type { Browser, Page } from 'playwright-core';

import { setUpTestServer } from '@test/server/setUpTestServer';
import { launchChromium } from '@test/support/browser';

const EMAIL = 'sailor@luffline.test';

const server = setUpTestServer();
let browser: Browser;
let page: Page;

beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

describe('the account deletion page', () => {
  let accountId: string;

  beforeEach(async () => {
    ({ accountId } = await server.createAccount({ email: EMAIL }));
    page = await browser.newPage();
    await page.goto(`${server.url}/account/delete`);
  });
  afterEach(() => page.close());

  async function submitForm(buttonName: string) {
    await Promise.all([
      page.waitForEvent('load'),
      page.getByRole('button', { name: buttonName }).click(),
    ]);
  }

  async function submitEmail(email: string) {
    await page.getByLabel('Email').fill(email);
    await submitForm('Send code');
  }

  async function submitCode(code: string) {
    await page.getByLabel('Six-digit code').fill(code);
    await submitForm('Delete for good');
  }

  function submitWrongCode() {
    return submitCode(server.getLatestCode(EMAIL) === '000000' ? '000001' : '000000');
  }

  function hasAccount() {
    return server.repositories.auth.hasAccount(accountId);
  }

  test('deletes the account after the mailed code', async () => {
    await submitEmail('Sailor@Luffline.test');

    await submitCode(server.getLatestCode(EMAIL));

    expect(await page.textContent('h1')).toBe('Your account has been deleted');
    expect(await hasAccount()).toBe(false);
  });

  test('keeps the account after a wrong code', async () => {
    await submitEmail(EMAIL);

    await submitWrongCode();

    expect(await page.getByRole('alert').textContent()).toMatch(/^That code is not right/);
    expect(await hasAccount()).toBe(true);
  });

  test('asks for a new code after five wrong ones', async () => {
    await submitEmail(EMAIL);

    for (let index = 0; index < 5; index += 1) await submitWrongCode();

    expect(await page.getByRole('alert').textContent()).toMatch(/Send a new code/);
  });

  test('sends a new code while the code field is empty', async () => {
    await submitEmail(EMAIL);

    await submitForm('Send a new code');

    expect(server.sentMail).toHaveLength(2);
  });

  test('reports an unknown address only after its code', async () => {
    await submitEmail('unknown@luffline.test');

    await submitCode(server.getLatestCode('unknown@luffline.test'));

    expect(await page.textContent('h1')).toBe('No account uses that address');
  });

  test('shows markup in a rejected address as text', async () => {
    await page.locator('form').evaluate((form) => form.setAttribute('novalidate', ''));

    await submitEmail('"><h1>markup');

    expect(await page.getByLabel('Email').inputValue()).toBe('"><h1>markup');
    expect(await page.getByRole('alert').textContent()).toBe('Enter a full email address.');
  });
});

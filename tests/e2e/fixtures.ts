import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { createApiAccount, type ApiAccount } from '../support/apiAccount';
import { buildApiRecord } from '../support/apiRecords';
import { setDeviceTime, signIn } from '../support/appActions';

/** Wednesday 17 March 2027, 08:30 in the local zone. Devices start at this time, so tests pass on any date. */
export const DEVICE_TIME = new Date(2027, 2, 17, 8, 30);

interface Fixtures {
  deviceTime: Date;
  /** A new account without records. */
  account: ApiAccount;
  /** Signs `page` in to `account` and waits for the calendar. Adds default settings unless the test pushed its own. */
  openApp(): Promise<void>;
  /** Signs another device in to `account`. */
  openSecondDevice(): Promise<Page>;
}

async function signInToCalendar(page: Page, email: string, deviceTime: Date) {
  await setDeviceTime(page, deviceTime);
  await signIn(page, email);
  await page.getByRole('tab', { name: 'Calendar' }).waitFor();
}

export const test = baseTest.extend<Fixtures>({
  deviceTime: [DEVICE_TIME, { option: true }],

  async page({ page }, provideFixture) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provideFixture(page);
    expect(uncaughtErrors).toEqual([]);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
  async account({}, provideFixture) {
    await provideFixture(await createApiAccount());
  },

  async openApp({ page, account, deviceTime }, provideFixture) {
    await provideFixture(async () => {
      // Equal timestamps make this a no-op when the settings exist.
      await account.pushRecords([buildApiRecord('settings', { id: account.accountId })]);
      await signInToCalendar(page, account.email, deviceTime);
    });
  },

  async openSecondDevice({ browser, account, deviceTime }, provideFixture) {
    const contexts: BrowserContext[] = [];
    await provideFixture(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      await signInToCalendar(page, account.email, deviceTime);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };

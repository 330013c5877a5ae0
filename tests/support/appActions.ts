import type { Page } from '@playwright/test';
import { buildProxyHeaders } from './apiAccount';
import { readSignInCode } from './mailbox';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function openTab(page: Page, name: 'Calendar' | 'Clients' | 'Library' | 'Finance') {
  return page.getByRole('tab', { name }).tap();
}

export async function requestCode(page: Page, email: string) {
  await page.context().setExtraHTTPHeaders(buildProxyHeaders());
  await getTextbox(page, 'Email').fill(email);
  await getButton(page, 'Send code').tap();
  await getTextbox(page, 'Six-digit code').waitFor();
}

/** Loads the app and signs in with the emailed code. */
export async function signIn(page: Page, email: string) {
  await page.goto('/');
  await requestCode(page, email);
  await getTextbox(page, 'Six-digit code').fill(readSignInCode(email));
}

/** Shifts `Date` so that the page starts at `time` and keeps running. Timers and animation frames stay real. */
export function setDeviceTime(page: Page, time: Date) {
  return page.addInitScript((offsetMs) => {
    const SystemDate = Date;
    const getShiftedTime = () => SystemDate.now() + offsetMs;
    globalThis.Date = new Proxy(SystemDate, {
      construct: (target, values, newTarget) =>
        Reflect.construct(target, values.length > 0 ? values : [getShiftedTime()], newTarget),
      get: (target, property) => (property === 'now' ? getShiftedTime : Reflect.get(target, property)),
    });
  }, time.getTime() - Date.now());
}

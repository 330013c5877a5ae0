import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { getButton } from './appActions';

export async function openImport(page: Page) {
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Import').tap();
}

export async function chooseImportFile(page: Page, content: string | Buffer, name = 'list.csv') {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, /^From a file/).tap()]);
  await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Taps the button and returns the content of the file that the app shares. */
export async function readSharedFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, buttonName).tap()]);
  return readFile(await download.path());
}

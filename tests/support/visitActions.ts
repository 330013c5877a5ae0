import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { RecordFields } from '../../mobile/types/records';
import type { ApiAccount } from './apiAccount';
import { buildApiRecord } from './apiRecords';
import { getButton, openTab } from './appActions';

type ChosenFile = { name: string; mimeType: string; buffer: Buffer };

export function createSolidImage(background: string, width = 600, height = 800) {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}

export function buildJpegFile(buffer: Buffer): ChosenFile {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Taps a button that opens the preview's file chooser, and answers it. */
export async function choosePhotos(page: Page, buttonName: string, files: string[] | ChosenFile[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).tap();
  await (await fileChooser).setFiles(files);
}

/** Chromium denies every permission that an override omits. */
export function denyCameraPermission(page: Page) {
  return page.context().grantPermissions([]);
}

export async function openClientCard(page: Page, clientName = 'Anna Petrova') {
  await openTab(page, 'Clients');
  await page.getByRole('button', { name: clientName }).tap();
}

export async function openAppointment(page: Page, clientName = 'Anna Petrova') {
  await page.getByRole('button', { name: clientName }).last().tap();
}

/** A report without an appointment. Its photos are backed up, and default to its date. */
export async function pushVisitWithPhotos(
  account: ApiAccount,
  reportFields: Partial<RecordFields<'visitReport'>> & { clientId: string },
  photos: (Partial<RecordFields<'photo'>> & { filePath: string })[],
) {
  const report = buildApiRecord('visitReport', reportFields);
  await account.pushRecords([report]);
  for (const { filePath, ...fields } of photos) {
    const photo = buildApiRecord('photo', {
      reportId: report.id,
      clientId: report.clientId,
      takenAt: report.date,
      ...fields,
    });
    await account.pushRecords([photo]);
    await account.uploadPhoto(photo.id, filePath);
  }
  return report;
}

import { buildRecord, createImage } from './records.js';

/** Pushes a photo record and uploads its file. */
export async function storePhoto(account) {
  const photo = buildRecord('photo');
  const content = await createImage();
  await account.pushRecords([photo]);
  await account.uploadPhoto(photo.id, content).expect(200);
  return { photo, content };
}

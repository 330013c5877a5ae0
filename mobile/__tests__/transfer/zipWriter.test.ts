import { unzipSync } from 'fflate';
import { createZipWriter } from '../../lib/export/zipWriter';

test('a failed write rejects', async () => {
  const zipWriter = createZipWriter(() => {
    throw new Error('Disk full');
  });

  await expect(zipWriter.addTextFile('a.txt', ['text'])).rejects.toThrow('Disk full');
});

test('an archive keeps more than 65,535 entries', () => {
  const chunks = [];
  const zipWriter = createZipWriter((chunk) => chunks.push(chunk));
  for (let index = 0; index < 65_540; index += 1) zipWriter.addBinaryFile(`${index}.jpg`, new Uint8Array(1));
  zipWriter.finishArchive();

  expect(Object.keys(unzipSync(Buffer.concat(chunks))).length).toBe(65_540);
});

import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { isExternalActivityRunning } from '../../lib/adapters/externalActivity';
import { nativeSharing } from '../../lib/adapters/native/nativeSharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function shareTextChunks(fileName, texts) {
  return nativeSharing.shareContent({ fileName, mimeType: 'text/csv' }, (appendChunk) => {
    for (const text of texts) appendChunk(new TextEncoder().encode(text));
  });
}

test('the chunks are shared as one file with its name and MIME type', async () => {
  await shareTextChunks('finance.csv', ['a,b', '\n1,2']);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:\/\/.*\/finance\.csv$/), {
    mimeType: 'text/csv',
  });
  expect(await new File(shareAsync.mock.calls[0][0]).text()).toBe('a,b\n1,2');
});

test('a share deletes the file of the previous share', async () => {
  await shareTextChunks('first.csv', ['a']);
  await shareTextChunks('second.csv', ['b']);

  expect(new Directory(Paths.cache, 'shared').list().map((file) => file.name)).toEqual(['second.csv']);
});

test('a PDF is shared under its own name instead of the generated one', async () => {
  const printedFile = new File(Paths.cache, 'generated.pdf');
  printedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });

  await nativeSharing.sharePdf('finance.pdf', '<p>Report</p>');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/finance\.pdf$/), { mimeType: 'application/pdf' });
});

test('the share sheet is exempt from the app lock', async () => {
  shareAsync.mockImplementationOnce(isExternalActivityRunning);

  await shareTextChunks('finance.csv', ['a']);

  expect(shareAsync).toHaveReturnedWith(true);
});

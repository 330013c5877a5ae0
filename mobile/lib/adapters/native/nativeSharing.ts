import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { runExternalActivity } from '../externalActivity';
import type { SharedFile, Sharing } from '../sharing';

/** A4 in points. Android takes its margins from the document's @page rule, and iOS from `margins`. */
const PDF_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

async function deleteSharedFiles(): Promise<void> {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

/** The receiving app may read the file after the sheet closes, so it is deleted by the next share instead. */
async function shareFile({ fileName, mimeType }: SharedFile, fillFile: (file: File) => Promise<void>): Promise<void> {
  await deleteSharedFiles();
  const directory = getShareDirectory();
  directory.create();
  const file = new File(directory, fileName);
  await fillFile(file);
  await runExternalActivity(() => shareAsync(file.uri, { mimeType }));
}

export const nativeSharing: Sharing = {
  shareContent(sharedFile, writeContent) {
    return shareFile(sharedFile, async (file) => {
      file.create();
      const handle = file.open();
      try {
        await writeContent((chunk) => handle.writeBytes(chunk));
      } finally {
        handle.close();
      }
    });
  },

  shareTemporaryFile: (sharedFile, sourceUri) => shareFile(sharedFile, (file) => new File(sourceUri).move(file)),

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...PDF_PAGE });
    await nativeSharing.shareTemporaryFile({ fileName, mimeType: 'application/pdf' }, uri);
  },

  deleteSharedFiles,
};

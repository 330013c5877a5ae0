import type { Sharing } from '@dermafolio/mobile/lib/adapters/sharing';

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** Downloads instead of sharing. A browser cannot write a PDF, so it downloads the document's markup. */
export const browserSharing: Sharing = {
  async shareContent({ fileName, mimeType }, writeContent) {
    const chunks: BlobPart[] = [];
    await writeContent((chunk) => chunks.push(new Uint8Array(chunk)));
    downloadFile(fileName, URL.createObjectURL(new Blob(chunks, { type: mimeType })));
  },
  shareTemporaryFile: async ({ fileName }, sourceUri) => downloadFile(fileName, sourceUri),
  sharePdf: async (fileName, html) =>
    downloadFile(`${fileName}.html`, URL.createObjectURL(new Blob([html], { type: 'text/html' }))),
  deleteSharedFiles: async () => undefined,
};

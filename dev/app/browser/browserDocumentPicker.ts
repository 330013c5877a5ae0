import type { DocumentPicker } from '@dermafolio/mobile/lib/adapters/documentPicker';
import { getDocumentAsync } from 'expo-document-picker';

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({ base64: false });
    const { file, uri } = assets?.[0] ?? {};
    if (!file || !uri) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readContent: async () => new Uint8Array(await file.arrayBuffer()),
      deleteCopy: () => URL.revokeObjectURL(uri),
    };
  },
};

import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPicker } from '../documentPicker';
import { runExternalActivity } from '../externalActivity';

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Android providers disagree on the MIME types of CSV and vCard files, and a mismatch cannot be selected.
    const { assets } = await runExternalActivity(() => getDocumentAsync({ type: '*/*', copyToCacheDirectory: true }));
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      readContent: () => file.bytes(),
      deleteCopy() {
        if (file.exists) file.delete();
      },
    };
  },
};

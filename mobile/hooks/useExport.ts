import { useAdapters } from '../contexts/AdaptersContext';
import { useDeviceLocale } from '../contexts/DeviceLocaleContext';
import { useSession } from '../contexts/SessionContext';
import { useFormatters } from '../contexts/SettingsContext';
import { convertToCalendarDate } from '../lib/domain/dates';
import { describePhoto } from '../lib/domain/photos';
import { buildClientDocument, type ClientDocumentSections } from '../lib/export/clientDocument';
import { embedPhotos } from '../lib/export/embedPhotos';
import { buildFileName } from '../lib/export/fileNames';
import { writeArchive } from '../lib/export/writeArchive';
import { getClientHistoryExport } from '../lib/repositories/exports';
import type { Client } from '../types/records';
import type { InteractiveExportTask } from './useExportRunner';

/** Returns the function that writes the zip archive and opens the share sheet. */
export function useArchiveExport(): (includesPhotos: boolean, task: InteractiveExportTask) => Promise<void> {
  const session = useSession();
  const { sharing } = useAdapters();
  const { decimalSeparator } = useDeviceLocale();

  return (includesPhotos, task) => {
    const fileName = `dermafolio-${convertToCalendarDate(new Date())}.zip`;
    return sharing.shareContent({ fileName, mimeType: 'application/zip' }, async (appendChunk) => {
      const missingPhotos = await writeArchive(session, { decimalSeparator, includesPhotos }, task, appendChunk);
      await task.confirmMissingPhotos(missingPhotos);
    });
  };
}

/** Returns the function that builds the client's PDF and opens the share sheet. */
export function useClientExport(
  client: Client,
): (sections: ClientDocumentSections, task: InteractiveExportTask) => Promise<void> {
  const session = useSession();
  const { sharing, photoPicker } = useAdapters();
  const formatters = useFormatters();

  return async (sections, task) => {
    const history = await getClientHistoryExport(session.database, client);
    const photos = sections.includesPhotos ? history.visits.flatMap((visit) => visit.photos) : [];
    const photoDataUris = await embedPhotos(session, photoPicker.encodePhoto, photos, task);
    const missingPhotos = photos
      .filter(({ id }) => !photoDataUris.has(id))
      .map((photo) => ({ clientName: client.name, description: describePhoto(photo) }));
    await task.confirmMissingPhotos(missingPhotos);

    const exportDate = new Date();
    const fileName = `${buildFileName(client.name, 'history', convertToCalendarDate(exportDate))}.pdf`;
    await sharing.sharePdf(
      fileName,
      buildClientDocument({ ...history, ...sections, photoDataUris, formatters, exportDate }),
    );
  };
}

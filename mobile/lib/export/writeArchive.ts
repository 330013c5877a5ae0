import { processInChunks, yieldToEventLoop } from '../../utils/chunks';
import type { Session } from '../auth/authService';
import { getTableName, RECORD_TYPES } from '../database/recordTables';
import type { DecimalSeparator } from '../domain/decimalText';
import { joinDetails } from '../domain/labels';
import { describePhoto } from '../domain/photos';
import { findPhotoSource, getPracticeRecords } from '../repositories/exports';
import { assignPhotoPaths, createClientNameLookup, type ArchiveRecords } from './archivePhotos';
import { listCsvBuilders } from './archiveTables';
import { assertNotAborted, formatPhotoProgress, type ExportTask, type MissingPhoto } from './exportTask';
import { createPhotoResolver } from './photoResolver';
import { createZipWriter } from './zipWriter';

interface ArchiveOptions {
  decimalSeparator: DecimalSeparator;
  includesPhotos: boolean;
}

interface TextFile {
  path: string;
  buildTexts(): Promise<string[]>;
}

/** A JSON array with one record a line. */
async function buildJsonTexts(records: object[]): Promise<string[]> {
  const texts = ['['];
  await processInChunks(records, (chunk, startIndex) => {
    const lines = chunk.map((record) => JSON.stringify(record)).join(',\n');
    texts.push(`${startIndex > 0 ? ',' : ''}\n${lines}`);
  });
  return [...texts, '\n]\n'];
}

function listTextFiles(records: ArchiveRecords, decimalSeparator: DecimalSeparator): TextFile[] {
  const csvFiles = Object.entries(listCsvBuilders(records, decimalSeparator)).map(([path, buildCsv]) => ({
    path,
    buildTexts: async () => [await buildCsv()],
  }));
  const jsonFiles = RECORD_TYPES.map((recordType) => ({
    path: `json/${getTableName(recordType)}.json`,
    buildTexts: () => buildJsonTexts(records[recordType]),
  }));
  return [...csvFiles, ...jsonFiles];
}

/** Streams the practice as a zip archive, one photo at a time. Returns the photos that it could not fetch. */
export async function writeArchive(
  session: Pick<Session, 'database' | 'api' | 'photoFiles'>,
  { decimalSeparator, includesPhotos }: ArchiveOptions,
  { signal, onProgress }: ExportTask,
  appendChunk: (chunk: Uint8Array) => void,
): Promise<MissingPhoto[]> {
  const records = await assignPhotoPaths(await getPracticeRecords(session.database));
  const textFiles = listTextFiles(records, decimalSeparator);
  const photos = includesPhotos ? records.photo : [];
  const entryCount = textFiles.length + photos.length;
  const zipWriter = createZipWriter(appendChunk);

  for (const [index, { path, buildTexts }] of textFiles.entries()) {
    assertNotAborted(signal);
    onProgress({ label: 'Writing spreadsheets', fraction: index / entryCount });
    await zipWriter.addTextFile(path, await buildTexts());
  }

  const resolveUri = createPhotoResolver(session, signal);
  const getClientName = createClientNameLookup(records);
  const missingPhotos: MissingPhoto[] = [];
  for (const [index, photo] of photos.entries()) {
    onProgress({ label: formatPhotoProgress(index, photos.length), fraction: (textFiles.length + index) / entryCount });
    // The snapshot lacks the file's location, which an upload can change during a long export.
    const photoSource = await findPhotoSource(session.database, photo.id);
    const uri = photoSource && (await resolveUri(photoSource));
    if (uri) zipWriter.addBinaryFile(photo.file, await session.photoFiles.readFile(uri));
    else missingPhotos.push({ clientName: getClientName(photo.clientId), description: describePhoto(photo) });
    await yieldToEventLoop();
  }

  const missingLines = missingPhotos.map(({ clientName, description }) => joinDetails(clientName, description));
  if (missingLines.length > 0) await zipWriter.addTextFile('missing-photos.txt', [missingLines.join('\r\n')]);
  zipWriter.finishArchive();
  return missingPhotos;
}

import { mapInChunks } from '../../utils/chunks';
import { convertToCalendarDate } from '../domain/dates';
import type { ExportedRecord, PracticeRecords } from '../repositories/exports';
import { buildFileName } from './fileNames';

const ID_PREFIX_LENGTH = 8;

interface ArchivePhoto extends ExportedRecord<'photo'> {
  /** The path within the archive. */
  file: string;
}

export interface ArchiveRecords extends PracticeRecords {
  photo: ArchivePhoto[];
}

/** The function's result is empty for a client that sync has not delivered. */
export function createClientNameLookup({ client: clients }: PracticeRecords): (clientId: string) => string {
  const namesById = new Map(clients.map(({ id, name }) => [id, name]));
  return (clientId) => namesById.get(clientId) ?? '';
}

/** The id distinguishes equal names and avoids reserved names such as "CON". The sequence number makes each path unique. */
export async function assignPhotoPaths(records: PracticeRecords): Promise<ArchiveRecords> {
  const getClientName = createClientNameLookup(records);
  const photos = await mapInChunks(records.photo, (photo, index) => {
    const { clientId, takenAt, kind, zone } = photo;
    const directoryName = buildFileName(getClientName(clientId), clientId.slice(0, ID_PREFIX_LENGTH));
    const fileName = buildFileName(convertToCalendarDate(new Date(takenAt)), kind, zone, String(index + 1));
    return { ...photo, file: `photos/${directoryName}/${fileName}.jpg` };
  });
  return { ...records, photo: photos };
}

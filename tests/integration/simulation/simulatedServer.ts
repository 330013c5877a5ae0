import { createSessionService } from '../../../backend/src/auth/sessionService';
import { createLogger } from '../../../backend/src/http/logging';
import { recoverFromRestore } from '../../../backend/src/restoreRecovery';
import { createMemoryRepositories } from '../../../dev/server/memory/memoryRepositories';
import { startMemoryServer } from '../support/memoryServer';

export const ACCOUNT_ID = '00000000-0000-4000-8000-00000000000a';

/** A server with one account, whose records can be backed up and restored. */
export async function startSimulatedServer() {
  const recordsByAccountId = new Map([[ACCOUNT_ID, new Map()]]);
  const server = await startMemoryServer({
    repositories: createMemoryRepositories(recordsByAccountId),
    logger: createLogger('silent', { write: () => undefined }),
  });
  const { dependencies } = server;
  let backup = new Map();

  return {
    ...server,
    getTime: () => dependencies.getCurrentTime().getTime(),
    startSession: () => createSessionService(dependencies).startSession(ACCOUNT_ID),
    listRecords: () => [...recordsByAccountId.get(ACCOUNT_ID).values()].map(({ record }) => record),
    readPhoto: (photoId) => dependencies.photoStorage.readPhoto(ACCOUNT_ID, photoId, 'full'),

    createBackup() {
      backup = new Map(recordsByAccountId.get(ACCOUNT_ID));
    },

    /** The backup has no photo files, so the devices must return all of them. */
    async restoreBackup() {
      recordsByAccountId.set(ACCOUNT_ID, new Map(backup));
      await dependencies.photoStorage.deleteAccountPhotos(ACCOUNT_ID);
      await recoverFromRestore(dependencies);
    },
  };
}

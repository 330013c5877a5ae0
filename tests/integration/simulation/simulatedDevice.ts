import { createTestConnection } from '../../../mobile/__tests__/support/testDatabase';
import { createAccountApi } from '../../../mobile/lib/api/accountApi';
import { ApiError, hasErrorCode } from '../../../mobile/lib/api/apiError';
import { openDatabase } from '../../../mobile/lib/database/openDatabase';
import { resetSyncState } from '../../../mobile/lib/sync/pendingRecords';
import { synchronizeRecords } from '../../../mobile/lib/sync/synchronizeRecords';
import { uploadDuePhotos } from '../../../mobile/lib/sync/uploadPhotos';
import { uploadOriginal } from '../support/photoUpload';
import { ACCOUNT_ID } from './simulatedServer';

/**
 * Applies `fault` to the request at `fault.requestIndex` of a cycle. After a `lostRequest` or a `lostResponse` the
 * device is offline for the rest of the cycle; a `concurrentEdit` runs `fault.runEdit` before the response arrives.
 */
function injectFault(api, fault, recordEvent) {
  let requestCount = 0;
  let isOffline = false;

  function wrapRequest(methodName) {
    let callCount = 0;
    return async (...parameters) => {
      const faultType = requestCount === fault?.requestIndex ? fault.type : null;
      requestCount += 1;
      callCount += 1;
      recordEvent(methodName);
      if (faultType) recordEvent(`${faultType} in ${callCount === 1 ? 'first' : 'later'} ${methodName}`);

      const response = faultType === 'lostRequest' ? null : await api[methodName](...parameters);
      if (faultType === 'concurrentEdit') await fault.runEdit();
      isOffline = faultType === 'lostRequest' || faultType === 'lostResponse';
      if (isOffline) throw new ApiError('unreachable', `Injected fault ${faultType}`);
      return response;
    };
  }

  return {
    pushRecords: wrapRequest('pushRecords'),
    pullRecords: wrapRequest('pullRecords'),
    uploadPhoto: wrapRequest('uploadPhoto'),
    isServerAvailable: async () => !isOffline,
  };
}

/** The app's database, HTTP client and sync cycle. Its ids and clock are deterministic, so a seed reproduces a run. */
export async function createSimulatedDevice(server, deviceIndex, recordEvent) {
  const connection = await createTestConnection();
  // Skips sql.js's emulated flushing.
  await connection.executeScript('PRAGMA synchronous = OFF');
  let tokens = await server.startSession();
  let idCount = 0;
  let api;
  const device = { database: null, clockOffsetMs: 0, lastDeletion: null, restartApp, runSyncCycle };

  function createId() {
    idCount += 1;
    return `${String(idCount).padStart(8, '0')}-0000-4000-8000-00000000000${deviceIndex}`;
  }

  /** Keeps only SQLite and the stored tokens. */
  async function restartApp() {
    // A cycle whose request failed may still be storing the previous page.
    await device.database?.getAll('SELECT 1');
    const getDeviceTime = () => server.getTime() + device.clockOffsetMs;
    device.database = await openDatabase(connection, { accountId: ACCOUNT_ID, createId, getDeviceTime });
    device.lastDeletion = null;
    api = createAccountApi({
      apiUrl: server.url,
      tokens,
      signal: new AbortController().signal,
      saveTokens: async (nextTokens) => void (tokens = nextTokens),
      onSessionExpired: () => recordEvent('sessionExpired'),
    });
  }

  async function signIn() {
    tokens = await server.startSession();
    await resetSyncState(device.database);
    await restartApp();
  }

  async function runSyncCycle(fault = null) {
    const faultyApi = injectFault(api, fault, recordEvent);
    try {
      await synchronizeRecords(device.database, faultyApi);
      await uploadDuePhotos({ database: device.database, api: faultyApi, photoFiles: { uploadOriginal } });
    } catch (error) {
      if (hasErrorCode(error, 'unreachable')) return;
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      await signIn();
      await runSyncCycle(fault);
    }
  }

  await restartApp();
  return device;
}

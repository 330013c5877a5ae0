import type { Dependencies } from './dependencies.js';
import { purgeDeletedPhotos } from './photos/photoPurge.js';

const PURGE_INTERVAL_MS = 60 * 60 * 1000;

export async function runPurgeJob(dependencies: Dependencies): Promise<void> {
  const { repositories, photoStorage, getCurrentTime } = dependencies;
  await repositories.runExclusiveJob('purge', async () => {
    await repositories.signInCodes.deleteExpiredCodes(getCurrentTime());
    await repositories.sessions.deleteExpiredSessions(getCurrentTime());
    await purgeDeletedPhotos(dependencies);
    await photoStorage.deleteStaleTemporaryFiles();
  });
}

/** Runs the job immediately and then hourly. The returned function cancels the schedule and awaits the last run. */
export function schedulePurgeJob(dependencies: Dependencies): () => Promise<void> {
  let lastRun: Promise<void>;

  function startJob(): void {
    lastRun = runPurgeJob(dependencies).catch((error: unknown) =>
      dependencies.logger.error({ err: error }, 'Purge job failed'),
    );
  }

  startJob();
  const timer = setInterval(startJob, PURGE_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return lastRun;
  };
}

import type { Dependencies } from './dependencies.js';
import { purgeDeletedPhotos } from './photos/photoPurge.js';

const PURGE_INTERVAL_MS = 60 * 60 * 1000;

export async function runPurgeJob(dependencies: Dependencies): Promise<void> {
  const { repositories, getCurrentTime } = dependencies;
  await repositories.runExclusiveJob('purge', async () => {
    await repositories.signInCodes.deleteExpiredCodes(getCurrentTime());
    await repositories.sessions.deleteExpiredSessions(getCurrentTime());
    await purgeDeletedPhotos(dependencies);
  });
}

/** Runs the job immediately and then hourly. Returns the function that cancels the schedule. */
export function schedulePurgeJob(dependencies: Dependencies): () => void {
  function startJob(): void {
    runPurgeJob(dependencies).catch((error: unknown) => dependencies.logger.error({ err: error }, 'Purge job failed'));
  }

  startJob();
  const timer = setInterval(startJob, PURGE_INTERVAL_MS);
  return () => clearInterval(timer);
}

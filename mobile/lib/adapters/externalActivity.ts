const runningActivities = new Set<symbol>();

/**
 * Wraps a call that presents system UI: the camera, a picker, a permission prompt or the share sheet. The system
 * reports the app as inactive or in the background meanwhile, which must not trigger the app lock.
 */
export async function runExternalActivity<Result>(activity: () => Promise<Result>): Promise<Result> {
  const activityId = Symbol();
  runningActivities.add(activityId);
  try {
    return await activity();
  } finally {
    runningActivities.delete(activityId);
  }
}

export function isExternalActivityRunning(): boolean {
  return runningActivities.size > 0;
}

/** A call that was running when Android destroyed the app's Activity never settles. */
export function abandonExternalActivities(): void {
  runningActivities.clear();
}

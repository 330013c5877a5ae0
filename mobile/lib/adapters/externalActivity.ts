let activeCount = 0;

/**
 * Wraps a call that presents system UI: the camera, a picker, a permission prompt or the share sheet. The system
 * reports the app as inactive or in the background meanwhile, which must not trigger the app lock.
 */
export async function runExternalActivity<Result>(activity: () => Promise<Result>): Promise<Result> {
  activeCount += 1;
  try {
    return await activity();
  } finally {
    activeCount -= 1;
  }
}

export function isExternalActivityRunning(): boolean {
  return activeCount > 0;
}

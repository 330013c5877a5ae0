import type { EnqueueTask } from './createTaskQueue';

export interface ReadWriteQueue {
  /** The task starts after every earlier write, and may overlap other reads. */
  enqueueRead: EnqueueTask;
  /** The task starts after every earlier task, and runs alone. */
  enqueueWrite: EnqueueTask;
}

/** A failed task does not stop the next. */
export function createReadWriteQueue(): ReadWriteQueue {
  let lastWriteEnd: Promise<unknown> = Promise.resolve();
  const unfinishedReads = new Set<Promise<unknown>>();

  return {
    enqueueRead(task) {
      const result = lastWriteEnd.then(task);
      const removeRead = (): boolean => unfinishedReads.delete(result);
      unfinishedReads.add(result);
      result.then(removeRead, removeRead);
      return result;
    },

    enqueueWrite(task) {
      const result = Promise.allSettled([lastWriteEnd, ...unfinishedReads]).then(task);
      lastWriteEnd = result.catch(() => undefined);
      return result;
    },
  };
}

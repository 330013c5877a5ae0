const CHUNK_SIZE = 500;

export type ProgressListener = (completedCount: number) => void;

/** Lets pending renders and touches run. An awaited promise alone does not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Processes `items` in order, and yields between chunks so that the app stays responsive. */
export async function processInChunks<Item>(
  items: Item[],
  processChunk: (chunk: Item[], startIndex: number) => Promise<void> | void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_SIZE) {
    if (startIndex > 0) await yieldToEventLoop();
    await processChunk(items.slice(startIndex, startIndex + CHUNK_SIZE), startIndex);
  }
}

export async function mapInChunks<Item, Result>(
  items: Item[],
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await processInChunks(items, (chunk) => {
    for (const item of chunk) results.push(mapItem(item, results.length));
  });
  return results;
}

const MAX_BATCH_RECORD_COUNT = 1000;

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a batch stays below the server's 5 MB limit. */
const MAX_BATCH_JSON_LENGTH = 600_000;

/** Keeps the order. A record that is longer than `MAX_BATCH_JSON_LENGTH` gets a batch of its own. */
export function splitIntoBatches<Item>(records: Item[]): Item[][] {
  const batches: Item[][] = [];
  let batchLength = 0;

  for (const record of records) {
    const recordLength = JSON.stringify(record).length;
    const batch = batches.at(-1);
    if (batch && batch.length < MAX_BATCH_RECORD_COUNT && batchLength + recordLength <= MAX_BATCH_JSON_LENGTH) {
      batch.push(record);
      batchLength += recordLength;
    } else {
      batches.push([record]);
      batchLength = recordLength;
    }
  }
  return batches;
}

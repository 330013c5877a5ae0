import { z } from 'zod';
import { yearCheck } from './fieldSchemas.js';
import { recordSchema } from './recordSchemas.js';

export const MAX_BATCH_SIZE = 1000;

/** Validates the batch alone. Each element is validated separately, so that an invalid one does not fail the rest. */
export const pushEnvelopeSchema = z.object({ records: z.array(z.unknown()).max(MAX_BATCH_SIZE) });

export const pushRequestSchema = z
  .object({ records: z.array(recordSchema).max(MAX_BATCH_SIZE) })
  .meta({ id: 'PushRequest' });

const rejectedRecordSchema = z.object({ index: z.int(), message: z.string() });

export type RejectedRecord = z.infer<typeof rejectedRecordSchema>;

export const pushResponseSchema = z
  .object({
    records: z.array(recordSchema),
    rejectedRecords: z.array(rejectedRecordSchema),
    serverTime: z.iso.datetime(),
  })
  .meta({ id: 'PushResponse' });

export const pullQuerySchema = z.object({
  since: z.iso
    .datetime()
    .max(30)
    .check(yearCheck)
    .optional()
    .meta({ description: 'The cursor of the previous page; omit it to start from the first record' }),
});

export const pullResponseSchema = z
  .object({
    records: z.array(recordSchema),
    cursor: z.string().meta({ description: 'Opaque; send it back unchanged as since' }),
    hasMore: z.boolean(),
    serverTime: z.iso.datetime(),
  })
  .meta({ id: 'PullResponse' });

import { INITIAL_SCHEMA } from './0001-initialSchema';
import { BATCH_INDEXES } from './0002-batchIndexes';

/** Migration N is at index N - 1, and `PRAGMA user_version` counts the applied ones. Released entries never change. */
export const MIGRATIONS: string[] = [INITIAL_SCHEMA, BATCH_INDEXES];

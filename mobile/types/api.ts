import type { components } from '../lib/api/schema.generated';

export type ApiSchemas = components['schemas'];

export type SyncRecord = ApiSchemas['SyncRecord'];
export type PushResponse = ApiSchemas['PushResponse'];
export type PullResponse = ApiSchemas['PullResponse'];
export type Tokens = ApiSchemas['Tokens'];
export type ErrorResponse = ApiSchemas['ErrorResponse'];

import { z } from 'zod';

const emailSchema = z.string().trim().toLowerCase().max(254, { abort: true }).check(z.email());

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const verifyRequestSchema = z
  .object({ email: emailSchema, code: z.string().regex(/^\d{6}$/, 'must be 6 digits') })
  .meta({ id: 'VerifyRequest' });

export const refreshRequestSchema = z
  .object({ refreshToken: z.string().min(1).max(1000) })
  .meta({ id: 'RefreshRequest' });

export const tokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), accountId: z.uuid() })
  .meta({ id: 'Tokens' });

export type Tokens = z.infer<typeof tokensSchema>;

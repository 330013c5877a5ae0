import { z } from 'zod';
import { idSchema } from '../sync/fieldSchemas.js';

export const photoParametersSchema = z.object({ id: idSchema });

export const photoQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });

export type PhotoSize = z.infer<typeof photoQuerySchema>['size'];

export const uploadResponseSchema = z.object({ remotePath: z.string() }).meta({ id: 'UploadResponse' });

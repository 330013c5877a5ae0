import { Router } from 'express';
import { getAccountId } from '../auth/authentication.js';
import type { Dependencies } from '../dependencies.js';
import { limitContentLength } from '../http/bodySize.js';
import { parseRequest } from '../http/validation.js';
import { photoParametersSchema, photoQuerySchema } from './photoSchemas.js';
import { loadPhoto, storePhoto } from './photoService.js';
import { MAX_UPLOAD_BYTES, readUploadedFile } from './uploadedFile.js';

export function createPhotoRoutes(dependencies: Dependencies): Router {
  const router = Router();

  router.put('/:id', limitContentLength(MAX_UPLOAD_BYTES), async (request, response) => {
    const { id } = parseRequest(photoParametersSchema, request.params);
    const content = await readUploadedFile(request, response);
    const remotePath = await storePhoto(dependencies, getAccountId(response), id, content);
    response.json({ remotePath });
  });

  router.get('/:id', async (request, response) => {
    const { id } = parseRequest(photoParametersSchema, request.params);
    const { size } = parseRequest(photoQuerySchema, request.query);
    const content = await loadPhoto(dependencies, getAccountId(response), id, size);
    response.type('image/jpeg').send(content);
  });

  return router;
}

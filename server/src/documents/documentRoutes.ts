import {
  createDocumentSchema,
  MAX_DOCUMENT_BYTES,
  ROLES,
  updateDocumentSchema,
  verifiedCopySchema,
  verifyCopyQuerySchema,
} from '@keelmark/core';

import {addDownloadRoute, addUploadRoute} from '../files/fileRoutes';
import {STAFF_ONLY, type Api} from '../http/routeTypes';
import {addDeleteRoute, addGetRoute, addUpdateRoute} from '../records/recordRoutes';
import {verifyCopy} from './copyVerification';
import {createDocument, updateDocument} from './documentService';

export function addDocumentRoutes(api: Api): void {
  const readRoute = {entity: 'document', access: ROLES} as const;
  addGetRoute(api, readRoute);
  addDownloadRoute(api, readRoute);

  api.get('/documents/verify', {
    config: {access: ROLES},
    schema: {
      summary: 'Find a published document by its SHA-256',
      querystring: verifyCopyQuerySchema,
      response: {200: verifiedCopySchema},
    },
    handler: ({caller, query}) => verifyCopy(api.services.database, caller, query.sha256),
  });

  const writeRoute = {entity: 'document', access: STAFF_ONLY} as const;
  addUploadRoute(api, {
    ...writeRoute,
    maxFileBytes: MAX_DOCUMENT_BYTES,
    fields: createDocumentSchema,
    create: (writer, input, file) => createDocument(writer, api.services.fileStore, input, file),
  });
  addUpdateRoute(api, {...writeRoute, body: updateDocumentSchema, update: updateDocument});
  addDeleteRoute(api, writeRoute);
}

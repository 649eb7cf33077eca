import {
  ATTACHMENT_ROLES,
  COMPANY_ROLES,
  createAttachmentSchema,
  MAX_ATTACHMENT_BYTES,
  updateAttachmentSchema,
} from '@keelmark/core';

import {describeFileResponse} from '../files/downloads';
import {addDownloadRoute, addUploadRoute} from '../files/fileRoutes';
import {idParamsSchema, type Api} from '../http/routeTypes';
import {getReadableRecord} from '../records/recordQueries';
import {addDeleteRoute, addGetRoute, addUpdateRoute} from '../records/recordRoutes';
import {createAttachment, renderThumbnail} from './attachmentService';

export function addAttachmentRoutes(api: Api): void {
  const {database, fileStore} = api.services;
  const route = {entity: 'attachment', access: ATTACHMENT_ROLES} as const;

  addUploadRoute(api, {
    entity: 'attachment',
    access: COMPANY_ROLES,
    maxFileBytes: MAX_ATTACHMENT_BYTES,
    fields: createAttachmentSchema,
    create: (writer, input, file, caller) =>
      createAttachment(writer, fileStore, input, file, caller),
  });
  addGetRoute(api, route);
  addDownloadRoute(api, route);
  addUpdateRoute(api, {
    ...route,
    body: updateAttachmentSchema,
    update: (writer, attachment, input) =>
      writer.updateRecord('attachment', attachment, {
        ...input,
        updatedAt: new Date().toISOString(),
      }),
  });
  addDeleteRoute(api, route);

  api.get('/attachments/:id/thumbnail', {
    config: {access: ATTACHMENT_ROLES},
    schema: {
      summary: 'Get the JPEG thumbnail of an image attachment',
      params: idParamsSchema,
      response: describeFileResponse(['image/jpeg']),
    },
    async handler({caller, params}, reply) {
      const attachment = await getReadableRecord(database, caller, 'attachment', params.id);
      const thumbnail = await renderThumbnail(fileStore, attachment);
      return reply.type('image/jpeg').send(thumbnail);
    },
  });
}

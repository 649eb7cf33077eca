import {
  publishPreviewSchema,
  publishVisitSchema,
  unpublishVisitSchema,
  visitSchema,
} from '@keelmark/core';

import {rejectMultipartBody} from '../files/uploads';
import {idParamsSchema, STAFF_ONLY, type Api} from '../http/routeTypes';
import {queueVisitMails} from '../mail/visitMail';
import {getRecord} from '../records/recordQueries';
import {changeRecord} from '../records/recordRoutes';
import {buildPreview} from './preview';
import {publishVisit, unpublishVisit} from './publishingService';

export function addPublishingRoutes(api: Api): void {
  api.get('/surveys/:id/preview', {
    config: {access: STAFF_ONLY},
    schema: {
      summary: 'Preview what publishing a visit changes',
      params: idParamsSchema,
      response: {200: publishPreviewSchema},
    },
    handler: ({caller, params}) =>
      api.services.database
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(async snapshot =>
          buildPreview(snapshot, caller, await getRecord(snapshot, 'visit', params.id)),
        ),
  });

  api.post('/surveys/:id/publish', {
    config: {access: STAFF_ONLY},
    preValidation: rejectMultipartBody,
    schema: {
      summary: 'Publish a visit and apply its effects',
      params: idParamsSchema,
      body: publishVisitSchema.nullish(),
      response: {200: visitSchema},
    },
    handler: request =>
      changeRecord(request, 'visit', request.params.id, async (writer, visit) => {
        const published = await publishVisit(
          writer,
          request.caller,
          visit,
          request.body?.fingerprint,
        );
        if (!visit.published) {
          await queueVisitMails(writer.transaction, api.services.mailQueue, published);
        }
        return published;
      }),
  });

  api.post('/surveys/:id/unpublish', {
    config: {access: STAFF_ONLY},
    schema: {
      summary: 'Unpublish a visit and reverse its effects',
      params: idParamsSchema,
      body: unpublishVisitSchema,
      response: {200: visitSchema},
    },
    handler: request =>
      changeRecord(request, 'visit', request.params.id, (writer, visit) =>
        unpublishVisit(writer, visit, request.body.reason),
      ),
  });
}

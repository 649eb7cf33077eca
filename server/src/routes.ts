import {z} from 'zod';

import {addAccountRoutes} from './accounts/accountRoutes';
import {addAttachmentRoutes} from './attachments/attachmentRoutes';
import {addLogRoutes} from './audit/logRoutes';
import {addCertificateRoutes} from './certificates/certificateRoutes';
import {addCompanyRoutes} from './companies/companyRoutes';
import {addDocumentRoutes} from './documents/documentRoutes';
import {addExportRoutes} from './exports/exportRoutes';
import {addFleetRoutes} from './fleet/fleetRoutes';
import {addGrantRoutes} from './grants/grantRoutes';
import {EMPTY_BODY, type Api} from './http/routeTypes';
import {addImportRoutes} from './imports/importRoutes';
import {addLookupRoutes} from './lookups/lookupRoutes';
import {addPeriodicalSurveyRoutes} from './periodicalSurveys/periodicalSurveyRoutes';
import {addPublishingRoutes} from './publishing/publishingRoutes';
import {addRecommendationRoutes} from './recommendations/recommendationRoutes';
import {addShipRoutes} from './ships/shipRoutes';
import {addUserRoutes} from './users/userRoutes';
import {addVisitRoutes} from './visits/visitRoutes';

export function addRoutes(api: Api): void {
  api.get('/health', {
    config: {access: 'public'},
    logLevel: 'warn',
    schema: {summary: 'Check that the server is reachable', response: {204: EMPTY_BODY}},
    handler: (_, reply) => reply.status(204).send(),
  });

  api.get('/openapi.json', {
    config: {access: 'public'},
    schema: {summary: 'Get this OpenAPI document', response: {200: z.unknown()}},
    handler: () => api.swagger(),
  });

  addAccountRoutes(api);
  addFleetRoutes(api);
  addExportRoutes(api);
  addLookupRoutes(api);
  addShipRoutes(api);
  addCertificateRoutes(api);
  addPeriodicalSurveyRoutes(api);
  addRecommendationRoutes(api);
  addVisitRoutes(api);
  addPublishingRoutes(api);
  addDocumentRoutes(api);
  addAttachmentRoutes(api);
  addCompanyRoutes(api);
  addUserRoutes(api);
  addGrantRoutes(api);
  addImportRoutes(api);
  addLogRoutes(api);
}

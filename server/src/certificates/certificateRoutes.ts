import {createCertificateSchema, updateCertificateSchema} from '@keelmark/core';

import {STAFF_ONLY, type Api} from '../http/routeTypes';
import {
  addCreateChildRoute,
  addDeleteRoute,
  addGetRoute,
  addUpdateRoute,
} from '../records/recordRoutes';
import {
  createCertificate,
  prepareCertificateDeletion,
  updateCertificate,
} from './certificateService';

export function addCertificateRoutes(api: Api): void {
  const route = {entity: 'certificate', access: STAFF_ONLY} as const;

  addGetRoute(api, route);
  addCreateChildRoute(api, {
    entity: 'certificate',
    parent: 'ship',
    path: '/certificates',
    body: createCertificateSchema,
    create: createCertificate,
  });
  addUpdateRoute(api, {...route, body: updateCertificateSchema, update: updateCertificate});
  addDeleteRoute(api, {...route, prepare: prepareCertificateDeletion});
}

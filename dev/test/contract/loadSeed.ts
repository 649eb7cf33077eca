import {
  createAttachmentSchema,
  createCertificateSchema,
  createContinuousItemSchema,
  createDocumentSchema,
  createOperationSchema,
  createPeriodicalSurveySchema,
  createRecommendationSchema,
  createShipSchema,
  createUserSchema,
  createVisitSchema,
} from '@keelmark/core';
import type {z} from 'zod';

import {SEED_COMPANIES} from '../../fakeApi/seed/seedConstants';
import type {Tables} from '../../fakeApi/tables';
import {createStaffClient, createUserClient, type Backend} from '../../support/backend';
import {createFormData, type HttpClient} from '../../support/httpClient';

/** The non-null fields of `row` that `schema` accepts. The server must derive the others. */
function pickInput(schema: z.ZodObject, row: object) {
  return Object.fromEntries(
    Object.entries(row).filter(([field, value]) => field in schema.shape && value !== null),
  );
}

async function loadShipRecords(staff: HttpClient, tables: Tables) {
  async function postRows<Row extends object>(
    rows: Row[],
    schema: z.ZodObject,
    getPath: (row: Row) => string,
  ) {
    for (const row of rows) {
      await staff.post(getPath(row), pickInput(schema, row));
    }
  }

  await postRows(tables.ships, createShipSchema, () => '/ships');
  await postRows(tables.visits, createVisitSchema, row => `/ships/${row.shipId}/surveys`);
  await postRows(
    tables.certificates,
    createCertificateSchema,
    row => `/ships/${row.shipId}/certificates`,
  );
  await postRows(
    tables.periodicalSurveys,
    createPeriodicalSurveySchema,
    row => `/ships/${row.shipId}/periodical-surveys`,
  );
  await postRows(
    tables.continuousItems,
    createContinuousItemSchema,
    row => `/periodical-surveys/${row.surveyId}/items`,
  );
  await postRows(
    tables.recommendations,
    createRecommendationSchema,
    row => `/ships/${row.shipId}/recommendations`,
  );
  await postRows(
    tables.visits.flatMap(visit => visit.operations),
    createOperationSchema,
    row => `/surveys/${row.visitId}/operations`,
  );

  for (const {shipId, version, statusChanges, ...classRecord} of tables.classRecords) {
    const [change] = statusChanges;
    await staff.patch(`/ships/${shipId}/class`, {
      ...classRecord,
      statusDate: change?.date,
      statusReason: change?.reason,
    });
  }
  for (const {id, visitId, title, items} of tables.checklists) {
    await staff.post(`/surveys/${visitId}/checklists`, {
      id,
      title,
      items: items.map(({question, answer, remark}) => ({question, answer, remark})),
    });
  }
  for (const row of tables.documents) {
    const file = row.text === null ? row.content : undefined;
    await staff.post(
      `/ships/${row.shipId}/documents`,
      createFormData(pickInput(createDocumentSchema, row), file),
    );
  }
  for (const {id} of tables.visits.filter(visit => visit.published)) {
    await staff.post(`/surveys/${id}/publish`, {});
  }
}

/** Enters the fake API's seed `tables` into the real server, with the same ids. */
export async function loadSeed(backend: Backend, tables: Tables) {
  const staff = await createStaffClient(backend);
  for (const company of Object.values(SEED_COMPANIES)) {
    await staff.post('/companies', company);
  }
  const clients = await Promise.all(
    tables.users
      .filter(user => user.role !== 'staff')
      .map(user =>
        createUserClient(backend, staff, createUserSchema.parse(pickInput(createUserSchema, user))),
      ),
  );
  await loadShipRecords(staff, tables);
  for (const grant of tables.grants) {
    await staff.post('/grants', grant);
  }
  for (const client of clients) {
    const userId = client.session.profile.id;
    for (const row of tables.attachments.filter(({uploadedBy}) => uploadedBy === userId)) {
      await client.post(
        `/ships/${row.shipId}/attachments`,
        createFormData(pickInput(createAttachmentSchema, row), row.content),
      );
    }
  }
}

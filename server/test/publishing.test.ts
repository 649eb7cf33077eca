import {describe, expect, onTestFinished, test} from 'vitest';

import {
  createCertificate,
  createClient,
  createCompanyClient,
  createDocument,
  createInspectorClient,
  createOperation,
  createShip,
  createSurvey,
  createVisit,
  getRelativeDate,
  publishVisit,
  unpublishVisit,
} from './support/factories';
import {fetchResult, fetchStatus, listIds, listItems, runInParallel} from './support/responses';
import {KNOWN_ROUTES} from './support/routeRules';
import {createDraftRecords, createPublishedRecords} from './support/scenarios';
import {runSql, setUpBackend, staff} from './support/testBackend';

setUpBackend();

async function createReaders(ship) {
  return Promise.all([
    createCompanyClient([ship]),
    createCompanyClient([ship], 'manager'),
    createClient({role: 'flag', flagCode: ship.flagCode}),
    createInspectorClient(ship),
  ]);
}

/** Fetches every non-staff read of `records` as each of `readers`. */
async function recordResponses(readers, records) {
  const paths = KNOWN_ROUTES.filter(
    ({method, callers}) => method === 'GET' && callers.length > 1 && !callers.includes('anonymous'),
  )
    .filter(({recordKind}) => !recordKind || recordKind in records)
    .map(({url, recordKind}) => url.replace(':id', records[recordKind]?.id));
  const requests = readers.flatMap(reader => {
    // An officer's lookup would change the inspection times in their own Fleet row.
    const query = reader.session.profile.role === 'psc' ? '' : `?imo=${records.ship.imoNumber}`;
    return paths.map(async path => ({path, ...(await fetchResult(reader, 'GET', path + query))}));
  });
  return Promise.all(requests);
}

function omitChangeMarkers(responses) {
  return JSON.parse(JSON.stringify(responses), (key, value) =>
    ['etag', 'version', 'revision'].includes(key) ? undefined : value,
  );
}

async function createScenario() {
  const records = await createPublishedRecords();
  return {records, drafts: await createDraftRecords(records)};
}

async function createDraftRecordsWithSurvey(records) {
  const drafts = await createDraftRecords(records);
  await createSurvey(records.ship, {
    visitId: drafts.visit.id,
    certificateId: drafts.certificate.id,
  });
  return drafts;
}

test('a draft visit changes no non-staff response or ETag', async () => {
  const records = await createPublishedRecords({flagCode: 'MT'});
  const readers = await createReaders(records.ship);
  const before = await recordResponses(readers, records);
  await createDraftRecordsWithSurvey(records);
  expect(before.filter(({status}) => status === 200).length).toBeGreaterThan(60);
  expect(await recordResponses(readers, records)).toEqual(before);
});

test('unpublishing restores every non-staff response', async () => {
  const records = await createPublishedRecords({flagCode: 'PA'});
  const readers = await createReaders(records.ship);
  const recordData = async () => omitChangeMarkers(await recordResponses(readers, records));
  const before = await recordData();
  const {visit} = await createDraftRecordsWithSurvey(records);
  await publishVisit(visit);
  expect(await recordData()).not.toEqual(before);
  await unpublishVisit(visit);
  expect(await recordData()).toEqual(before);
});

describe('publishing', () => {
  test('shows all the effects of a visit together', async () => {
    const {records, drafts} = await createScenario();
    const owner = await createCompanyClient([records.ship]);
    const shipPath = `/ships/${records.ship.id}`;
    await publishVisit(drafts.visit);

    expect(await owner.get(`${shipPath}/status`)).toMatchObject({
      lastVisit: {
        id: drafts.visit.id,
        operations: [drafts.operation, drafts.itemOperation, drafts.clearingOperation],
      },
      certificates: [
        {
          lastEndorsedDate: '2022-06-01',
          windowEnd: '2023-09-15',
          expiryDate: '2025-06-15',
          replacedById: drafts.certificate.id,
          documentId: drafts.endorsedCopy.id,
        },
        {id: drafts.certificate.id, documentId: drafts.document.id},
      ],
      periodicalSurveys: [
        {lastDate: '2022-06-01', dueDate: '2023-09-15', certificateId: drafts.certificate.id},
      ],
      continuousItems: [{lastCreditedDate: '2022-06-01', dueDate: '2027-06-01'}],
      recommendations: [
        {status: 'cleared', clearedDate: '2022-06-01'},
        {id: drafts.recommendation.id, status: 'open'},
      ],
    });
    expect((await listItems(owner, '/fleet/due')).map(({dueDate}) => dueDate)).toEqual([
      '2022-12-01',
      '2023-09-15',
      '2027-06-01',
      '2030-06-15',
    ]);
    expect(await listItems(owner, '/ships')).toMatchObject([
      {earliestDueDate: '2022-12-01', openRecommendationCount: 1},
    ]);
    expect(await listIds(owner, `${shipPath}/checklists`)).toEqual([
      drafts.checklist.id,
      records.checklist.id,
    ]);
    const documents = await listItems(owner, `${shipPath}/documents`);
    expect(documents).toHaveLength(4);
    expect(documents.filter(({superseded}) => superseded)).toMatchObject([
      {id: records.document.id},
    ]);
  });

  test('twice at once applies once', async () => {
    const {records, drafts} = await createScenario();
    const {fingerprint} = await staff.get(`/surveys/${drafts.visit.id}/preview`);
    const [first, second] = await runInParallel(2, () =>
      staff.post(`/surveys/${drafts.visit.id}/publish`, {fingerprint}),
    );
    const entries = await listItems(staff, `/audit?shipId=${records.ship.id}`);
    expect(second).toEqual(first);
    expect((await staff.get(`/certificates/${records.certificate.id}`)).version).toBe(2);
    expect(
      entries.filter(({action, entityId}) => action === 'publish' && entityId === first.id),
    ).toHaveLength(1);
  });

  test('applies nothing when its last step fails', async () => {
    const {records, drafts} = await createScenario();
    const {id} = records.ship;
    const fetchState = () =>
      Promise.all(
        [`/ships/${id}/status`, `/fleet/due?shipId=${id}`, `/audit?shipId=${id}`].map(path =>
          staff.get(path),
        ),
      );
    const before = await fetchState();
    await runSql('alter table fleet_ships add constraint injected_failure check (false) not valid');
    onTestFinished(() => runSql('alter table fleet_ships drop constraint injected_failure'));
    expect(await fetchStatus(staff, 'POST', `/surveys/${drafts.visit.id}/publish`)).toBe(500);
    expect(await fetchState()).toEqual(before);
  });

  test.each([
    [
      'a target',
      ({records}) => staff.patch(`/continuous-items/${records.item.id}`, {dueDate: '2022-10-01'}),
    ],
    [
      'an operation',
      ({drafts}) => staff.patch(`/operations/${drafts.operation.id}`, {result: 'partial'}),
    ],
    [
      'a draft certificate',
      ({drafts}) =>
        staff.patch(`/certificates/${drafts.certificate.id}`, {expiryDate: '2031-01-01'}),
    ],
    ['the documents', ({drafts}) => staff.delete(`/documents/${drafts.report.id}`)],
  ])('is refused when %s changed after the preview', async (_, applyEdit) => {
    const scenario = await createScenario();
    const visitPath = `/surveys/${scenario.drafts.visit.id}`;
    const {fingerprint} = await staff.get(`${visitPath}/preview`);
    await applyEdit(scenario);
    expect(await fetchResult(staff, 'POST', `${visitPath}/publish`, {fingerprint})).toMatchObject({
      status: 409,
      body: {code: 'stale_version'},
    });
    expect((await staff.get(visitPath)).published).toBe(false);
  });

  test.each([
    [1, 200],
    [2, 409],
  ])('a visit dated %i days ahead gets status %i', async (dayCount, expected) => {
    const visit = await createVisit(await createShip(), {date: getRelativeDate(dayCount)});
    expect(await fetchStatus(staff, 'POST', `/surveys/${visit.id}/publish`)).toBe(expected);
  });

  test('an older visit moves no date back and is not the last visit', async () => {
    const {records, drafts} = await createScenario();
    await publishVisit(drafts.visit);
    const before = await staff.get(`/ships/${records.ship.id}/status`);
    const olderVisit = await createVisit(records.ship, {date: '2022-05-01'});
    await createOperation(olderVisit, {surveyId: records.survey.id, nextDueDate: '2022-10-01'});
    await publishVisit(olderVisit);
    expect(await staff.get(`/ships/${records.ship.id}/status`)).toEqual({
      ...before,
      revision: expect.any(String),
    });
  });

  test('orders the visits of one day', async () => {
    const ship = await createShip();
    const visits = await runInParallel(4, () => createVisit(ship));
    for (const visit of visits.toReversed()) {
      await publishVisit(visit);
    }
    expect(await listIds(staff, `/ships/${ship.id}/surveys`)).toEqual(visits.map(({id}) => id));
  });

  test("makes the latest upload a new certificate's copy", async () => {
    const ship = await createShip();
    const visit = await createVisit(ship);
    const {id: certificateId} = await createCertificate(ship, {visitId: visit.id});
    await createDocument(ship, {certificateId, visitId: visit.id});
    const correctedCopy = await createDocument(ship, {certificateId});
    await publishVisit(visit);
    expect((await staff.get(`/certificates/${certificateId}`)).documentId).toBe(correctedCopy.id);
  });
});

describe('the preview', () => {
  test('shows values before and after', async () => {
    const {records, drafts} = await createScenario();
    const {changes} = await staff.get(`/surveys/${drafts.visit.id}/preview`);
    expect(changes).toHaveLength(4);
    expect(changes).toContainEqual({
      entity: 'recommendation',
      id: records.recommendation.id,
      label: records.recommendation.number,
      before: {status: 'open', clearedDate: null},
      after: {status: 'cleared', clearedDate: '2022-06-01'},
    });
  });

  test('lists the deadlines that the ship has after publishing', async () => {
    const records = await createPublishedRecords();
    const {visit} = await createDraftRecordsWithSurvey(records);
    const {deadlines} = await staff.get(`/surveys/${visit.id}/preview`);
    await publishVisit(visit);
    expect(await listItems(staff, `/fleet/due?shipId=${records.ship.id}`)).toMatchObject(deadlines);
  });

  test('lists the drafts that go live and what they replace', async () => {
    const {records, drafts} = await createScenario();
    expect((await staff.get(`/surveys/${drafts.visit.id}/preview`)).releasedDrafts).toMatchObject([
      {id: drafts.certificate.id, replacedLabel: records.certificate.title},
      {id: drafts.recommendation.id, replacedLabel: null},
      {id: drafts.checklist.id, replacedLabel: null},
      {id: drafts.document.id, replacedLabel: null},
      {id: drafts.endorsedCopy.id, replacedLabel: records.document.title},
      {id: drafts.report.id, replacedLabel: null},
    ]);
  });

  test("lists a draft certificate's copy that is filed under a published visit", async () => {
    const {records, drafts} = await createScenario();
    const {id} = await createDocument(records.ship, {
      visitId: records.visit.id,
      certificateId: drafts.certificate.id,
    });
    const {releasedDrafts} = await staff.get(`/surveys/${drafts.visit.id}/preview`);
    expect(releasedDrafts).toContainEqual(expect.objectContaining({id}));
  });
});

import {
  createCertificate,
  createChecklist,
  createContinuousItem,
  createDocument,
  createOperation,
  createRecommendation,
  createShip,
  createSurvey,
  createVisit,
  publishVisit,
} from './factories';
import {staff} from './testBackend';

/** Creates a ship with one published record of every kind. */
export async function createPublishedRecords(shipFields = {}) {
  const window = {windowStart: '2022-03-15', windowEnd: '2022-09-15'};
  const ship = await createShip(shipFields);
  await staff.patch(`/ships/${ship.id}/class`, {status: 'in_class'});
  const certificate = await createCertificate(ship, window);
  const survey = await createSurvey(ship, {...window, certificateId: certificate.id});
  const visit = await createVisit(ship, {date: '2021-06-01'});
  return {
    ship,
    certificate,
    survey,
    item: await createContinuousItem(survey),
    recommendation: await createRecommendation(ship),
    document: await createDocument(ship, {kind: 'certificate_copy', certificateId: certificate.id}),
    operation: await createOperation(visit),
    checklist: await createChecklist(visit),
    visit: await publishVisit(visit),
  };
}

/** Adds a draft visit with every kind of content to the result of `createPublishedRecords`. */
export async function createDraftRecords({ship, certificate, survey, item, recommendation}) {
  const visit = await createVisit(ship, {date: '2022-06-01'});
  const visitId = visit.id;
  const renewal = await createCertificate(ship, {
    visitId,
    replacesId: certificate.id,
    expiryDate: '2030-06-15',
  });
  return {
    visit,
    certificate: renewal,
    recommendation: await createRecommendation(ship, {visitId, dueDate: '2022-12-01'}),
    checklist: await createChecklist(visit),
    document: await createDocument(ship, {kind: 'certificate_copy', certificateId: renewal.id}),
    endorsedCopy: await createDocument(ship, {
      kind: 'certificate_copy',
      visitId,
      certificateId: certificate.id,
    }),
    report: await createDocument(ship, {
      kind: 'narrative_report',
      visitId,
      text: '# Hull examined',
    }),
    operation: await createOperation(visit, {
      surveyId: survey.id,
      certificateId: certificate.id,
      nextWindowStart: '2023-03-15',
      nextWindowEnd: '2023-09-15',
    }),
    itemOperation: await createOperation(visit, {continuousItemId: item.id}),
    clearingOperation: await createOperation(visit, {recommendationId: recommendation.id}),
  };
}

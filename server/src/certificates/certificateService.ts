import {
  validateCertificateDates,
  type CreateCertificateInput,
  type UpdateCertificateInput,
} from '@keelmark/core';

import {isAnyOf, matchesFilters} from '../database/expressions';
import {assertNoFieldErrors, createFieldError} from '../http/apiError';
import type {StoredRecord} from '../records/entities';
import {findRecords} from '../records/recordQueries';
import type {RecordWriter} from '../records/recordWriter';
import {assertNotInPublishedVisit, assertVisibleTarget} from '../visits/draftRules';

type StoredCertificate = StoredRecord<'certificate'>;

/** In a cycle of replacements no certificate is current, which would hide all their deadlines. */
async function assertNoReplacementCycle(
  {transaction}: RecordWriter,
  certificateId: string | undefined,
  replacesId: string | null | undefined,
): Promise<void> {
  let ancestorId = replacesId;
  while (ancestorId) {
    if (ancestorId === certificateId) {
      throw createFieldError({replacesId: 'A certificate cannot replace itself or a later one'});
    }
    const [ancestor] = await findRecords(
      transaction,
      'certificate',
      matchesFilters({id: ancestorId}),
    );
    ancestorId = ancestor?.replacesId;
  }
}

/** Moves the surveys of each certificate that `certificates` replace to its latest renewal. */
export async function moveSurveysToRenewals(
  writer: RecordWriter,
  certificates: readonly StoredCertificate[],
): Promise<void> {
  const renewals = certificates.filter(({replacesId, draft}) => replacesId !== null && !draft);
  const renewalIds = new Map(renewals.map(({id, replacesId}) => [replacesId, id]));
  function findLatestId(certificateId: string | null): string | null {
    const renewalId = renewalIds.get(certificateId);
    return renewalId ? findLatestId(renewalId) : certificateId;
  }

  const shipIds = renewals.map(({shipId}) => shipId);
  const surveys = await findRecords(
    writer.transaction,
    'periodical_survey',
    isAnyOf('shipId', shipIds),
  );
  await writer.updateRecords(
    'periodical_survey',
    surveys.map(record => ({record, values: {certificateId: findLatestId(record.certificateId)}})),
  );
}

/** Validates `replacesId` and, unless `certificate` is a draft, takes over the old one's surveys. */
async function applyReplacement(
  writer: RecordWriter,
  certificate: StoredCertificate,
): Promise<void> {
  const {replacesId, draft, visitId} = certificate;
  await assertVisibleTarget(writer.transaction, {
    field: 'replacesId',
    entity: 'certificate',
    targetId: replacesId,
    draftVisitId: draft ? visitId : null,
  });
  await moveSurveysToRenewals(writer, [certificate]);
}

export async function createCertificate(
  writer: RecordWriter,
  ship: StoredRecord<'ship'>,
  input: CreateCertificateInput,
) {
  await assertNoReplacementCycle(writer, input.id, input.replacesId);
  const certificate = await writer.insertRecord('certificate', {...input, shipId: ship.id});
  assertNotInPublishedVisit(certificate);
  await applyReplacement(writer, certificate);
  return certificate;
}

export async function updateCertificate(
  writer: RecordWriter,
  certificate: StoredCertificate,
  input: UpdateCertificateInput,
) {
  assertNoFieldErrors(validateCertificateDates({...certificate, ...input}));
  await assertNoReplacementCycle(writer, certificate.id, input.replacesId);
  const updated = await writer.updateRecord('certificate', certificate, input);
  if (updated.replacesId !== certificate.replacesId) {
    if (certificate.replacesId !== null) {
      // Unpublishing moves surveys back to the replaced certificate, so it must stay referenced.
      assertNotInPublishedVisit(certificate);
    }
    await applyReplacement(writer, updated);
  }
  return updated;
}

/** The surveys and copies of a draft certificate are drafts too, and are deleted with it. */
export async function prepareCertificateDeletion(
  writer: RecordWriter,
  certificate: StoredCertificate,
): Promise<void> {
  assertNotInPublishedVisit(certificate);
  if (!certificate.draft) {
    return;
  }
  const isLinked = matchesFilters({shipId: certificate.shipId, certificateId: certificate.id});
  for (const entity of ['periodical_survey', 'document'] as const) {
    await writer.deleteRecords(entity, await findRecords(writer.transaction, entity, isLinked));
  }
}

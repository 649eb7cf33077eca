import {
  validateCertificateDates,
  type CreateCertificateInput,
  type UpdateCertificateInput,
} from '@keelmark/core';

import {matchesFilters} from '../database/expressions';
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

/** Validates `replacesId` and, unless `certificate` is a draft, takes over the old one's surveys. */
async function applyReplacement(
  writer: RecordWriter,
  certificate: StoredCertificate,
): Promise<void> {
  const {id, shipId, replacesId, draft, visitId} = certificate;
  await assertVisibleTarget(writer.transaction, {
    field: 'replacesId',
    entity: 'certificate',
    targetId: replacesId,
    draftVisitId: draft ? visitId : null,
  });
  if (replacesId !== null && !draft) {
    const surveys = await findRecords(
      writer.transaction,
      'periodical_survey',
      matchesFilters({shipId, certificateId: replacesId}),
    );
    await writer.updateRecords(
      'periodical_survey',
      surveys.map(record => ({record, values: {certificateId: id}})),
    );
  }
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

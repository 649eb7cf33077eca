import {listChangedFields} from '../audit/auditEntries';
import type {Database} from '../database/connection';
import {matchesFilters} from '../database/expressions';
import {ApiError, createFieldError} from '../http/apiError';
import {findRecords} from '../records/recordQueries';

function createPublishedVisitError(): ApiError {
  return new ApiError('conflict', 'This belongs to a published survey. Unpublish the survey first');
}

export function assertDraft(record: {draft: boolean}): void {
  if (!record.draft) {
    throw createPublishedVisitError();
  }
}

/** For a record that staff either entered directly or issued through a visit. */
export function assertNotInPublishedVisit(record: {draft: boolean; visitId?: string | null}): void {
  if (record.visitId) {
    assertDraft(record);
  }
}

/** Once `record` is published, `input` may change only its `wordingFields`. */
export function assertOnlyWordingChanges(
  record: {draft: boolean},
  input: object,
  wordingFields: readonly string[],
): void {
  if (listChangedFields(record, input).some(field => !wordingFields.includes(field))) {
    assertDraft(record);
  }
}

interface Reference {
  field: string;
  entity: 'certificate' | 'periodical_survey' | 'recommendation';
  targetId: string | null | undefined;
  /** The visit with which the referring record goes live; null when it is live already. */
  draftVisitId: string | null;
}

/** Refuses a reference that could go live before its target and so reveal a draft. */
export async function assertVisibleTarget(
  transaction: Database,
  {field, entity, targetId, draftVisitId}: Reference,
): Promise<void> {
  if (!targetId) {
    return;
  }
  const [target] = await findRecords(transaction, entity, matchesFilters({id: targetId}));
  if (target?.draft && target.visitId !== draftVisitId) {
    throw createFieldError({
      [field]: `"${target.label}" is still a draft. Publish its survey first`,
    });
  }
}

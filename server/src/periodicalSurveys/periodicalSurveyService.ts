import {
  validateSurveyDates,
  type CreateContinuousItemInput,
  type CreatePeriodicalSurveyInput,
  type UpdatePeriodicalSurveyInput,
} from '@keelmark/core';

import {assertNoFieldErrors} from '../http/apiError';
import type {StoredRecord} from '../records/entities';
import type {RecordWriter} from '../records/recordWriter';
import {assertVisibleTarget} from '../visits/draftRules';

type StoredSurvey = StoredRecord<'periodical_survey'>;

function assertPublishedCertificate(
  {transaction}: RecordWriter,
  targetId: string | null | undefined,
): Promise<void> {
  return assertVisibleTarget(transaction, {
    field: 'certificateId',
    entity: 'certificate',
    targetId,
    draftVisitId: null,
  });
}

export async function createPeriodicalSurvey(
  writer: RecordWriter,
  ship: StoredRecord<'ship'>,
  input: CreatePeriodicalSurveyInput,
) {
  await assertPublishedCertificate(writer, input.certificateId);
  return writer.insertRecord('periodical_survey', {...input, shipId: ship.id});
}

export async function updatePeriodicalSurvey(
  writer: RecordWriter,
  survey: StoredSurvey,
  input: UpdatePeriodicalSurveyInput,
) {
  assertNoFieldErrors(validateSurveyDates({...survey, ...input}));
  await assertPublishedCertificate(writer, input.certificateId);
  return writer.updateRecord('periodical_survey', survey, input);
}

/** A survey becomes continuous with its first item. */
export async function createContinuousItem(
  writer: RecordWriter,
  survey: StoredSurvey,
  input: CreateContinuousItemInput,
) {
  await writer.updateRecord('periodical_survey', survey, {continuous: true});
  return writer.insertRecord('continuous_item', {
    ...input,
    shipId: survey.shipId,
    surveyId: survey.id,
  });
}

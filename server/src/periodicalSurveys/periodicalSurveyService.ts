import {
  validateSurveyDates,
  type CreateContinuousItemInput,
  type CreatePeriodicalSurveyInput,
  type UpdatePeriodicalSurveyInput,
} from '@keelmark/core';

import {assertNoFieldErrors} from '../http/apiError';
import type {StoredRecord} from '../records/entities';
import type {RecordWriter} from '../records/recordWriter';
import {assertNotInPublishedVisit, assertVisibleTarget} from '../visits/draftRules';

type StoredSurvey = StoredRecord<'periodical_survey'>;

function assertVisibleCertificate(
  {transaction}: RecordWriter,
  {certificateId, draft, visitId = null}: StoredSurvey,
): Promise<void> {
  return assertVisibleTarget(transaction, {
    field: 'certificateId',
    entity: 'certificate',
    targetId: certificateId,
    draftVisitId: draft ? visitId : null,
  });
}

export async function createPeriodicalSurvey(
  writer: RecordWriter,
  ship: StoredRecord<'ship'>,
  input: CreatePeriodicalSurveyInput,
) {
  const survey = await writer.insertRecord('periodical_survey', {...input, shipId: ship.id});
  assertNotInPublishedVisit(survey);
  await assertVisibleCertificate(writer, survey);
  return survey;
}

export async function updatePeriodicalSurvey(
  writer: RecordWriter,
  survey: StoredSurvey,
  input: UpdatePeriodicalSurveyInput,
) {
  assertNoFieldErrors(validateSurveyDates({...survey, ...input}));
  const updated = await writer.updateRecord('periodical_survey', survey, input);
  await assertVisibleCertificate(writer, updated);
  return updated;
}

/** A survey becomes continuous with its first item. */
export async function createContinuousItem(
  writer: RecordWriter,
  survey: StoredSurvey,
  input: CreateContinuousItemInput,
) {
  await assertVisibleTarget(writer.transaction, {
    field: 'surveyId',
    entity: 'periodical_survey',
    targetId: survey.id,
    draftVisitId: null,
  });
  await writer.updateRecord('periodical_survey', survey, {continuous: true});
  return writer.insertRecord('continuous_item', {
    ...input,
    shipId: survey.shipId,
    surveyId: survey.id,
  });
}

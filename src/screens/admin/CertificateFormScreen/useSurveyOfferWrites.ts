import type {Certificate, Visit} from '@keelmark/core';

import {useRecordWrites} from '@domain/admin/useCases/useRecordWrites';
import {useStableIds} from '@hooks/useStableIds';

import {toNextDates} from '../OperationFormScreen/operationProposals';
import type {SurveyOffer} from './certificateProposals';

/** The writes that carry out a survey offer once its certificate is saved. Each is safe to repeat. */
export function useSurveyOfferWrites(visit: Visit | undefined) {
  const {createRecord, updateRecord} = useRecordWrites();
  const getStableId = useStableIds();

  /** A draft renewal takes over the surveys of the certificate that it replaces on publishing. */
  async function linkSurvey(
    {id, draft, replacesId}: Certificate,
    {existing, needsLink, cycleKind}: SurveyOffer,
  ): Promise<void> {
    if (existing && needsLink) {
      const certificateId = draft ? replacesId : id;
      await updateRecord('periodical_survey', existing.id, {certificateId, cycleKind});
    }
  }

  function acceptOffer(
    certificate: Certificate,
    {key, name, cycleKind, dates, existing}: SurveyOffer,
  ): Promise<unknown> {
    const id = getStableId(key);
    const visitId = certificate.draft ? certificate.visitId : null;
    if (!existing) {
      return createRecord('periodical_survey', `/ships/${certificate.shipId}/periodical-surveys`, {
        ...dates,
        id,
        name,
        cycleKind,
        visitId,
        certificateId: certificate.id,
      });
    }
    if (!visitId) {
      return updateRecord('periodical_survey', existing.id, dates);
    }
    // An operation that was entered before the renewal took its next dates from the old expiry.
    const operation = visit?.operations.find(
      ({surveyId, continuousItemId}) => surveyId === existing.id && !continuousItemId,
    );
    return operation
      ? updateRecord('operation', operation.id, toNextDates(dates))
      : createRecord('operation', `/surveys/${visitId}/operations`, {
          ...toNextDates(dates),
          id,
          description: name,
          result: 'completed',
          surveyId: existing.id,
        });
  }

  return {linkSurvey, acceptOffer};
}

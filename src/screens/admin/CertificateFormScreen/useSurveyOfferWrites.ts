import type {Certificate, Visit} from '@keelmark/core';

import {useRecordWrites} from '@domain/admin/useCases/useRecordWrites';
import {useStableIds} from '@hooks/useStableIds';

import {toNextDates} from '../OperationFormScreen/operationProposals';
import type {SurveyOffer} from './certificateProposals';

/** Returns the function that carries out an accepted offer for a saved certificate. */
export function useSurveyOfferWrites(visit: Visit | undefined) {
  const {createRecord, updateRecord} = useRecordWrites();
  const getStableId = useStableIds();

  return async (
    certificate: Certificate,
    {key, name, cycleKind, dates, existing}: SurveyOffer,
  ): Promise<void> => {
    const id = getStableId(key);
    const operation = visit?.operations.find(
      ({surveyId, continuousItemId}) => surveyId === existing?.id && !continuousItemId,
    );
    if (!existing) {
      const input = {...dates, id, name, cycleKind, certificateId: certificate.id};
      await createRecord(
        'periodical_survey',
        `/ships/${certificate.shipId}/periodical-surveys`,
        input,
      );
    } else if (operation) {
      // It was entered before the renewal, so its next dates came from the old expiry.
      await updateRecord('operation', operation.id, toNextDates(dates));
    } else if (certificate.draft && certificate.visitId) {
      // Within a visit, the survey's dates must not move before the visit is published.
      const input = {
        ...toNextDates(dates),
        id,
        description: name,
        result: 'completed',
        surveyId: existing.id,
      };
      await createRecord('operation', `/surveys/${certificate.visitId}/operations`, input);
    } else {
      await updateRecord('periodical_survey', existing.id, dates);
    }
  };
}

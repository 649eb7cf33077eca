import {useShipStatus} from '@domain/ship/useCases/useShipSection';
import {selectResource} from '@infra/resourceState';
import {findById} from '@utils/lists';

import {listSurveyItems} from '../shared/surveyDates';

export function usePeriodicalSurveyScreen(shipId: string, surveyId: string) {
  return selectResource(useShipStatus(shipId), status => {
    const survey = findById(status.periodicalSurveys, surveyId);
    return (
      survey && {
        status,
        survey,
        certificate: findById(status.certificates, survey.certificateId),
        items: listSurveyItems(survey, status.continuousItems),
      }
    );
  });
}

import {useShipStatus} from '@domain/ship/useCases/useShipSection';
import {selectResource} from '@infra/resourceState';
import {findById} from '@utils/lists';

import {listSurveyItems} from '../shared/surveyDates';

export function usePeriodicalSurveyScreen(shipId: string, surveyId: string) {
  return selectResource(
    useShipStatus(shipId),
    ({periodicalSurveys, certificates, continuousItems}) => {
      const survey = findById(periodicalSurveys, surveyId);
      return (
        survey && {
          survey,
          certificate: findById(certificates, survey.certificateId),
          items: listSurveyItems(survey, continuousItems),
        }
      );
    },
  );
}

import {useTranslation} from 'react-i18next';

import {ListRow} from '@components/ListRow/ListRow';
import {joinFacts} from '@utils/formatting';

import {getSurveyDates} from './surveyDates';
import {SurveyState, type SurveyProps} from './SurveyState';
import {useShipNavigation} from './useShipNavigation';

export function SurveyRow({survey, records}: SurveyProps) {
  const {t} = useTranslation();
  const {id, shipId, name, lastDate} = survey;
  const {dueDate} = getSurveyDates(survey, records.continuousItems);
  const {openSurvey} = useShipNavigation(shipId);
  return (
    <ListRow
      title={name}
      subtitle={joinFacts(
        lastDate && t('ship.status.last', {date: lastDate}),
        dueDate && t('ship.status.next', {date: dueDate}),
      )}
      footer={<SurveyState survey={survey} records={records} />}
      onPress={() => openSurvey(id)}
    />
  );
}

import type {ContinuousItem, PeriodicalSurvey} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@components/ListRow/ListRow';
import {joinFacts} from '@utils/formatting';

import {DueSummary} from './DueSummary';
import {getSurveyDates} from './surveyDates';
import {useShipNavigation} from './useShipNavigation';

interface SurveyRowProps {
  survey: PeriodicalSurvey;
  shipItems: readonly ContinuousItem[];
}

export function SurveyRow({survey, shipItems}: SurveyRowProps) {
  const {t} = useTranslation();
  const {id, shipId, name, lastDate} = survey;
  const dates = getSurveyDates(survey, shipItems);
  const {openSurvey} = useShipNavigation(shipId);
  return (
    <ListRow
      title={name}
      subtitle={joinFacts(
        lastDate && t('ship.status.last', {date: lastDate}),
        dates.dueDate && t('ship.status.next', {date: dates.dueDate}),
      )}
      footer={<DueSummary dates={dates} isDraft={survey.draft} />}
      onPress={() => openSurvey(id)}
    />
  );
}

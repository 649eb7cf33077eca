import type {PeriodicalSurvey} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@components/ListRow/ListRow';
import {joinFacts} from '@utils/formatting';

import {DueSummary} from './DueSummary';
import {useShipNavigation} from './useShipNavigation';

export function SurveyRow({survey}: {survey: PeriodicalSurvey}) {
  const {t} = useTranslation();
  const {id, shipId, name, lastDate, dueDate} = survey;
  const {openSurvey} = useShipNavigation(shipId);
  return (
    <ListRow
      title={name}
      subtitle={joinFacts(
        lastDate && t('ship.status.last', {date: lastDate}),
        dueDate && t('ship.status.next', {date: dueDate}),
      )}
      footer={<DueSummary dates={survey} />}
      onPress={() => openSurvey(id)}
    />
  );
}

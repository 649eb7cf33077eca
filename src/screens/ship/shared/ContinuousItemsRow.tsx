import type {ContinuousItem, PeriodicalSurvey} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@components/ListRow/ListRow';
import {joinFacts} from '@utils/formatting';

import {DueSummary} from './DueSummary';
import {getFirstItemDates, listSurveyItems} from './surveyDates';
import {useShipNavigation} from './useShipNavigation';

/** Summarizes those of `shipItems` that belong to `survey` by their earliest due date. */
export function ContinuousItemsRow({
  survey,
  shipItems,
}: {
  survey: PeriodicalSurvey;
  shipItems: readonly ContinuousItem[];
}) {
  const {t} = useTranslation();
  const {openContinuousItems} = useShipNavigation(survey.shipId);
  const items = listSurveyItems(survey, shipItems);
  const {dueDate} = getFirstItemDates(items);
  return (
    <ListRow
      title={survey.name}
      subtitle={joinFacts(
        t('fleet.due.itemCount', {count: items.length}),
        dueDate && t('ship.status.next', {date: dueDate}),
      )}
      footer={<DueSummary dates={{dueDate}} />}
      onPress={() => openContinuousItems(survey.id)}
    />
  );
}

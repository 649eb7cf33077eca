import {
  getDueState,
  isOpenRecommendation,
  type CalendarDate,
  type Recommendation,
} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {describeDaysLeft} from '@i18n/describeDeadline';
import {useToday} from '@store/clockStore';

import {Fact} from '../Fact/Fact';
import {RecordCard} from '../RecordCard/RecordCard';
import {StateBadge} from '../StateBadge/StateBadge';

/** The due date, when `recommendation` counts as a deadline. */
export function getActiveDueDate(recommendation: Recommendation): CalendarDate | null {
  return isOpenRecommendation(recommendation) ? recommendation.dueDate : null;
}

export function RecommendationBadges({recommendation}: {recommendation: Recommendation}) {
  const dueState = getDueState({dueDate: getActiveDueDate(recommendation)}, useToday());
  return (
    <>
      <StateBadge state={recommendation.draft ? 'draft' : recommendation.status} />
      {dueState !== null && dueState !== 'ok' && <StateBadge state={dueState} />}
    </>
  );
}

interface RecommendationCardProps {
  recommendation: Recommendation & {shipName?: string};
  onPress: () => void;
}

export function RecommendationCard({recommendation, onPress}: RecommendationCardProps) {
  const {t} = useTranslation();
  const today = useToday();
  const {shipName, number, kind, text, imposedDate, dueDate, clearedDate} = recommendation;
  const activeDueDate = getActiveDueDate(recommendation);
  return (
    <RecordCard
      badge={<RecommendationBadges recommendation={recommendation} />}
      reference={shipName ? number : t(`enums.option.${kind}`)}
      title={shipName ?? number}
      description={text}
      keyDate={dueDate ? t('ship.due', {date: dueDate}) : t('enums.state.no_due_date')}
      keyDateNote={activeDueDate && describeDaysLeft(activeDueDate, today)}
      footer={
        <>
          <Fact
            icon="calendar-edit"
            text={t('ship.recommendations.imposed', {date: imposedDate})}
          />
          {clearedDate !== null && (
            <Fact
              icon="check-circle"
              text={t('ship.recommendations.cleared', {date: clearedDate})}
            />
          )}
        </>
      }
      onPress={onPress}
    />
  );
}

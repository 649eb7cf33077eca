import type {PeriodicalSurvey, ShipRecords} from '@keelmark/core';

import {StateBadge} from '@components/StateBadge/StateBadge';

import {DueSummary} from './DueSummary';
import {getSurveyDates, isDoneUntilRenewal} from './surveyDates';

export interface SurveyProps {
  survey: PeriodicalSurvey;
  records: ShipRecords;
}

export function SurveyState({survey, records}: SurveyProps) {
  if (survey.draft) {
    return <StateBadge state="draft" />;
  }
  const dates = getSurveyDates(survey, records.continuousItems);
  if (dates.dueDate === null && isDoneUntilRenewal(survey, records.certificates)) {
    return <StateBadge state="done_until_renewal" />;
  }
  return <DueSummary dates={dates} />;
}

import type {DueDates} from '@keelmark/core';

import {DeadlineBadge} from '@components/DeadlineCard/DeadlineCard';
import {StateBadge} from '@components/StateBadge/StateBadge';
import {Text} from '@components/Text/Text';
import {describeDaysLeft} from '@i18n/describeDeadline';
import {useToday} from '@store/clockStore';

/** A state badge followed by the days left. */
export function DueSummary({dates, isDraft}: {dates: DueDates; isDraft?: boolean}) {
  const today = useToday();
  if (isDraft) {
    return <StateBadge state="draft" />;
  }
  return (
    <>
      <DeadlineBadge deadline={dates} today={today} />
      {dates.dueDate !== null && (
        <Text variant="smallMedium">{describeDaysLeft(dates.dueDate, today)}</Text>
      )}
    </>
  );
}

import type {DueDates} from '@keelmark/core';

import {DeadlineBadge} from '@components/DeadlineCard/DeadlineCard';
import {Text} from '@components/Text/Text';
import {describeDaysLeft} from '@i18n/describeDeadline';
import {useToday} from '@store/clockStore';

/** A state badge followed by the days left. */
export function DueSummary({dates}: {dates: DueDates}) {
  const today = useToday();
  return (
    <>
      <DeadlineBadge deadline={dates} today={today} />
      {dates.dueDate !== null && (
        <Text variant="smallMedium">{describeDaysLeft(dates.dueDate, today)}</Text>
      )}
    </>
  );
}

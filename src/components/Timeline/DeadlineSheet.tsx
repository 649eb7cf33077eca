import {getDeadlineKey, type CalendarDate, type Deadline} from '@keelmark/core';

import {describeDaysLeft, describeDeadline} from '@i18n/describeDeadline';
import {formatDate, joinFacts} from '@utils/formatting';

import {DeadlineBadge} from '../DeadlineCard/DeadlineCard';
import {ListRow} from '../ListRow/ListRow';
import {RowGroup} from '../ListRow/RowGroup';
import {Sheet} from '../Sheet/Sheet';

interface DeadlineSheetProps<Item> {
  title: string;
  deadlines: readonly Item[];
  today: CalendarDate;
  onOpen: (deadline: Item) => void;
  onClose: () => void;
}

/** Lets the user choose among deadlines that are too close together to tap. */
export function DeadlineSheet<Item extends Deadline>({
  title,
  deadlines,
  today,
  onOpen,
  onClose,
}: DeadlineSheetProps<Item>) {
  return (
    <Sheet title={title} height="70%" onClose={onClose}>
      <RowGroup>
        {deadlines.map(deadline => (
          <ListRow
            key={getDeadlineKey(deadline)}
            title={describeDeadline(deadline)}
            subtitle={joinFacts(
              formatDate(deadline.dueDate),
              describeDaysLeft(deadline.dueDate, today),
            )}
            footer={<DeadlineBadge deadline={deadline} today={today} />}
            onPress={() => {
              onClose();
              onOpen(deadline);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

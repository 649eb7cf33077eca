import {getDisplayState, type CalendarDate, type Deadline} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {describeDaysLeft, describeDeadline} from '@i18n/describeDeadline';
import {formatWindow} from '@utils/formatting';

import {Fact} from '../Fact/Fact';
import {RecordCard} from '../RecordCard/RecordCard';
import {StateBadge} from '../StateBadge/StateBadge';

interface DeadlineCardProps {
  deadline: Deadline & {shipName?: string};
  today: CalendarDate;
  onPress: () => void;
}

export function DeadlineBadge({
  deadline,
  today,
}: {
  deadline: Parameters<typeof getDisplayState>[0];
  today: CalendarDate;
}) {
  return <StateBadge state={getDisplayState(deadline, today) ?? 'no_due_date'} />;
}

export function DeadlineCard({deadline, today, onPress}: DeadlineCardProps) {
  const {t} = useTranslation();
  const {kind, dueDate, shipName} = deadline;
  const window = formatWindow(deadline);
  return (
    <RecordCard
      badge={<DeadlineBadge deadline={deadline} today={today} />}
      reference={t(`enums.deadlineKind.${kind}`)}
      title={shipName ?? describeDeadline(deadline)}
      description={shipName && describeDeadline(deadline)}
      keyDate={t(kind === 'certificate' ? 'ship.expires' : 'ship.due', {date: dueDate})}
      keyDateNote={describeDaysLeft(dueDate, today)}
      footer={
        window !== null && (
          <Fact
            icon="calendar-range"
            text={t(kind === 'certificate' ? 'ship.endorsementWindow' : 'ship.window', {window})}
          />
        )
      }
      onPress={onPress}
    />
  );
}

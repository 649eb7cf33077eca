import type {Deadline} from '@keelmark/core';
import {useLinkTo} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Card} from '@components/Card/Card';
import {ListRow} from '@components/ListRow/ListRow';
import {getDeadlineLink} from '@domain/fleet/deadlineLinks';
import {describeDaysLeft, describeDeadline} from '@i18n/describeDeadline';
import {useToday} from '@store/clockStore';
import {joinFacts} from '@utils/formatting';

export function FirstDeadlineRow({shipId, deadline}: {shipId: string; deadline: Deadline}) {
  const {t} = useTranslation();
  const linkTo = useLinkTo();
  const today = useToday();
  const {dueDate} = deadline;
  return (
    <Card paddingVertical="sm">
      <ListRow
        title={joinFacts(
          t('planning.timeline.firstDue', {date: dueDate}),
          describeDaysLeft(dueDate, today),
        )}
        subtitle={describeDeadline(deadline)}
        onPress={() => linkTo(getDeadlineLink(shipId, deadline))}
      />
    </Card>
  );
}

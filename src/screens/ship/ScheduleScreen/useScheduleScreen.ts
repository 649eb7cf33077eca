import {listDeadlines, type Deadline} from '@keelmark/core';
import {useLinkTo} from '@react-navigation/native';

import {getDeadlineLink} from '@domain/fleet/deadlineLinks';
import {useShipStatus} from '@domain/ship/useCases/useShipSection';
import {selectResource} from '@infra/resourceState';
import {useToday} from '@store/clockStore';

export function useScheduleScreen(shipId: string) {
  const linkTo = useLinkTo();
  return {
    resource: selectResource(useShipStatus(shipId), listDeadlines),
    today: useToday(),
    openDeadline: (deadline: Deadline) => linkTo(getDeadlineLink(shipId, deadline)),
  };
}

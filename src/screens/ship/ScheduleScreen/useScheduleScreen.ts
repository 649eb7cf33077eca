import {listDeadlines, type Deadline} from '@keelmark/core';
import {useLinkTo, useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';

import {getDeadlineLink} from '@domain/fleet/deadlineLinks';
import {useShipStatus} from '@domain/ship/useCases/useShipSection';
import {useToday} from '@store/clockStore';

export function useScheduleScreen(shipId: string) {
  const linkTo = useLinkTo();
  const navigation = useNavigation();
  const resource = useShipStatus(shipId);
  const status = resource.data;
  return {
    resource,
    deadlines: useMemo(() => (status ? listDeadlines(status) : []), [status]),
    today: useToday(),
    openDeadline: (deadline: Deadline) => linkTo(getDeadlineLink(shipId, deadline)),
    openForecast: () => navigation.navigate('ShipForecast', {shipId}),
  };
}

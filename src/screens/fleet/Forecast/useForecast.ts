import {
  getDisplayState,
  groupBy,
  listShipAlerts,
  type FleetShip,
  type Deadline,
  type ShipSummary,
} from '@keelmark/core';
import {useLinkTo} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {parseDateText} from '@components/DateField/DateField';
import {getDeadlineLink} from '@domain/fleet/deadlineLinks';
import {useToday} from '@store/clockStore';

type ShipDeadline = Deadline & {shipId: string; shipName?: string};

export interface ForecastData {
  deadlines: readonly ShipDeadline[];
  ships: readonly (ShipSummary & Pick<FleetShip, 'name' | 'classStatus'>)[];
}

export function useForecast(data: ForecastData | undefined) {
  const {t} = useTranslation();
  const linkTo = useLinkTo();
  const today = useToday();
  const [dateText, setDateText] = useState('');
  const typedDate = parseDateText(dateText);
  const date = typedDate && typedDate > today ? typedDate : undefined;
  const dateProblem = t(`planning.forecast.${typedDate ? 'pastDate' : 'invalidDate'}`);
  const {deadlines = [], ships = []} = data ?? {};

  const needsAttention = (deadline: Deadline, day: string) =>
    !['ok', 'due_soon'].includes(getDisplayState(deadline, day) ?? 'ok');
  const alerts = date
    ? ships.flatMap(ship => listShipAlerts(ship, date).map(alert => ({alert, name: ship.name})))
    : [];

  return {
    today,
    date,
    dateText,
    setDateText,
    dateError: dateText.length >= 'YYYY-MM-DD'.length && !date ? dateProblem : undefined,
    deadlines: date ? deadlines.filter(deadline => needsAttention(deadline, date)) : [],
    shipsByAlert: groupBy(alerts, ({alert}) => alert),
    undatedShips: date ? ships.filter(({earliestDueDate}) => earliestDueDate === null) : [],
    openDeadline: (deadline: ShipDeadline) => linkTo(getDeadlineLink(deadline.shipId, deadline)),
  };
}

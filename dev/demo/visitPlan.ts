import {addCalendarDays, addCalendarMonths, CYCLE_MONTHS, type CalendarDate} from '@keelmark/core';

import type {ClassHistory} from './data/demoShip';
import {CYCLE_VISITS, DRY_DOCK_STATIONS, PORT_STATIONS, type VisitType} from './data/visitTypes';

/** Spreads the ships' anniversaries over different days of the month. */
const MAX_ANNIVERSARY_SHIFT_DAYS = 14;

export interface PlannedVisit {
  index: number;
  type: VisitType;
  date: CalendarDate;
  port: string;
  surveyorCode: string;
  /** Expiry of the certificates that are current after the visit. */
  expiryDate: CalendarDate;
  isDraft: boolean;
}

export function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`index ${index} is out of range for length ${elements.length}`);
  }
  return element;
}

/** Lists a ship's visits up to `today`, oldest first. `seed` varies the days and the ports. */
export function planVisits(
  history: ClassHistory,
  today: CalendarDate,
  seed: number,
): PlannedVisit[] {
  const startDate = addCalendarDays(
    addCalendarMonths(today, -history.recordedMonths),
    -(seed % MAX_ANNIVERSARY_SHIFT_DAYS),
  );
  const cycleCount = Math.ceil(history.recordedMonths / CYCLE_MONTHS);
  const visits = Array.from({length: cycleCount}, (_, cycleIndex) =>
    addCalendarMonths(startDate, (cycleIndex + 1) * CYCLE_MONTHS),
  )
    .flatMap(expiryDate => CYCLE_VISITS.map(visit => ({...visit, expiryDate})))
    .map(({type, month, leadDays, expiryDate}, index) => {
      const stations = type.creditedKinds.includes('bottom') ? DRY_DOCK_STATIONS : PORT_STATIONS;
      const station = getElement(stations, (seed + index) % stations.length);
      const date = addCalendarDays(addCalendarMonths(expiryDate, month - CYCLE_MONTHS), -leadDays);
      return {...station, index, type, date, expiryDate, isDraft: false};
    });

  const pastVisits = visits.filter(({date}) => date < today);
  if (!history.draftVisit) {
    return pastVisits;
  }
  const nextVisit = getElement(visits, pastVisits.length);
  return [...pastVisits, {...nextVisit, date: addCalendarDays(today, -1), isDraft: true}];
}

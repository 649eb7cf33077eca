import {
  addCalendarDays,
  DEADLINE_KIND_LABELS,
  STATE_LABELS,
  type CalendarDate,
  type FleetDeadline,
} from '@keelmark/core';
import ICAL from 'ical.js';

import {describeItem, describeWindow, formatDay, toSingleLine} from './exportText';

/** A property in jCal (RFC 7265), the form from which the library writes iCalendar. */
function createProperty(name: string, value: string, type = 'text') {
  return [name, {}, type, value];
}

/** A moved date keeps its event's id, so importing the file again updates the event. */
function getEventId({kind, itemId, dueDate}: FleetDeadline): string {
  return kind === 'continuous_items'
    ? `${kind}-${itemId}-${dueDate}@keelmark`
    : `${kind}-${itemId}@keelmark`;
}

function describeEvent(deadline: FleetDeadline, today: CalendarDate): string {
  const window = describeWindow(deadline);
  const status = deadline.certificateStatus ?? 'valid';
  return [
    `${DEADLINE_KIND_LABELS[deadline.kind]} due.`,
    window && `Window: ${window}.`,
    status !== 'valid' && `${STATE_LABELS[status]} as of ${formatDay(today)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function writeCalendar(deadlines: readonly FleetDeadline[], today: CalendarDate): Buffer {
  const timestamp = ICAL.Time.fromJSDate(new Date(), true).toString();
  const events = deadlines.map(deadline => [
    'vevent',
    [
      createProperty('uid', getEventId(deadline)),
      createProperty('dtstamp', timestamp, 'date-time'),
      createProperty('dtstart', deadline.dueDate, 'date'),
      createProperty('dtend', addCalendarDays(deadline.dueDate, 1), 'date'),
      createProperty('summary', toSingleLine(`${deadline.shipName}: ${describeItem(deadline)}`)),
      createProperty('description', describeEvent(deadline, today)),
      createProperty('transp', 'TRANSPARENT'),
    ],
    [],
  ]);
  const properties = [
    createProperty('version', '2.0'),
    createProperty('prodid', '-//Keelmark//Due dates//EN'),
    createProperty('x-wr-calname', 'Keelmark due dates', 'unknown'),
  ];
  return Buffer.from(ICAL.stringify(['vcalendar', properties, events]));
}

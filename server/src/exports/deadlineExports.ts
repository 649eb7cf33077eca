import {
  countDaysBetween,
  DEADLINE_KIND_LABELS,
  toUtcCalendarDate,
  type CalendarDate,
  type ExportFormat,
  type FleetDeadline,
} from '@keelmark/core';
import createCalendar, {ICalEventTransparency} from 'ical-generator';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';

import {describeItem, describeState, describeWindow} from './exportText';

type ExportWriter = (
  deadlines: readonly FleetDeadline[],
  today: CalendarDate,
) => Promise<Buffer> | Buffer;
type CellValue = string | number | Date | null;

const COLUMNS = [
  {heading: 'Ship', width: 28},
  {heading: 'Type', width: 18},
  {heading: 'Item', width: 60},
  {heading: 'Due date', width: 13},
  {heading: 'Window start', width: 13},
  {heading: 'Window end', width: 13},
  {heading: 'State', width: 12},
  {heading: 'Days left', width: 10},
  {heading: 'As of', width: 13},
];

/** A date is midnight UTC, which is how a spreadsheet cell holds a date with no time. */
function toCells(deadline: FleetDeadline, today: CalendarDate): CellValue[] {
  const {shipName, kind, dueDate, windowStart, windowEnd} = deadline;
  return [
    shipName,
    DEADLINE_KIND_LABELS[kind],
    describeItem(deadline),
    ...[dueDate, windowStart, windowEnd].map(date => (date === null ? null : new Date(date))),
    describeState(deadline, today),
    countDaysBetween(today, dueDate),
    new Date(today),
  ];
}

const writeXlsx: ExportWriter = (deadlines, today) => {
  const header = COLUMNS.map(({heading}) => ({value: heading, fontWeight: 'bold' as const}));
  return writeExcelFile([header, ...deadlines.map(deadline => toCells(deadline, today))], {
    sheet: 'Due dates',
    columns: COLUMNS.map(({width}) => ({width})),
    dateFormat: 'd mmm yyyy',
    stickyRowsCount: 1,
  }).toBuffer();
};

const writeCsv: ExportWriter = (deadlines, today) => {
  const rows = deadlines.map(deadline =>
    toCells(deadline, today).map(cell => (cell instanceof Date ? toUtcCalendarDate(cell) : cell)),
  );
  // A leading apostrophe stops a spreadsheet from running text as a formula. The library's own
  // pattern misses text that spans lines.
  const csv = Papa.unparse([COLUMNS.map(({heading}) => heading), ...rows], {
    escapeFormulae: /^[=+\-@\t\r]/,
  });
  // Excel reads the file as UTF-8 only when it has a byte-order mark.
  return Buffer.from(Papa.BYTE_ORDER_MARK + csv);
};

/** A moved date keeps its event's id, so importing the file again updates the event. */
function getEventId({kind, itemId, dueDate}: FleetDeadline): string {
  return kind === 'continuous_items'
    ? `${kind}-${itemId}-${dueDate}@keelmark`
    : `${kind}-${itemId}@keelmark`;
}

const writeIcs: ExportWriter = deadlines => {
  const events = deadlines.map(deadline => {
    const window = describeWindow(deadline);
    return {
      id: getEventId(deadline),
      start: new Date(deadline.dueDate),
      allDay: true,
      transparency: ICalEventTransparency.TRANSPARENT,
      summary: `${deadline.shipName}: ${describeItem(deadline)}`,
      description: `${DEADLINE_KIND_LABELS[deadline.kind]} due.${window ? ` Window: ${window}.` : ''}`,
    };
  });
  return Buffer.from(
    createCalendar({
      name: 'Keelmark due dates',
      prodId: '//Keelmark//Due dates//EN',
      events,
    }).toString(),
  );
};

export const EXPORT_WRITERS: Record<ExportFormat, ExportWriter> = {
  xlsx: writeXlsx,
  csv: writeCsv,
  ics: writeIcs,
};

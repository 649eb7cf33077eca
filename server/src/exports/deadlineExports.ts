import {
  countDaysBetween,
  DEADLINE_KIND_LABELS,
  formatCsv,
  toUtcCalendarDate,
  type CalendarDate,
  type ExportFormat,
  type FleetDeadline,
} from '@keelmark/core';
import writeExcelFile from 'write-excel-file/node';

import {writeCalendar} from './calendarExport';
import {describeItem, describeState} from './exportText';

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
  return Buffer.from(formatCsv([COLUMNS.map(({heading}) => heading), ...rows]));
};

export const EXPORT_WRITERS: Record<ExportFormat, ExportWriter> = {
  xlsx: writeXlsx,
  csv: writeCsv,
  ics: writeCalendar,
};

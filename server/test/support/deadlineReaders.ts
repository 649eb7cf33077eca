import {groupBy} from '@keelmark/core';

import {
  readCalendarEvents,
  readCsvRows,
  readPdfPages,
  readXlsxRows,
  removeWhiteSpace,
} from './fileReaders';

const SECTION_TITLE_HEIGHT = 12;
const FOOTER_TOP = 56;
/** The report prints a recommendation whole, and the other outputs only its start. */
const COMPARED_TEXT_LENGTH = 90;

/** The form in which outputs are compared. `dueDate` is a `Date`, or text such as "8 Jan 2027". */
export function createEntry(shipName, item, dueDate, state) {
  return {...createCalendarEntry(`${shipName}: ${item}`, dueDate), state};
}

function createCalendarEntry(summary, dueDate) {
  return {
    summary: removeWhiteSpace(summary).slice(0, COMPARED_TEXT_LENGTH),
    dueDate: (dueDate instanceof Date ? dueDate : new Date(`${dueDate} UTC`)).toISOString(),
  };
}

export function sortEntries(entries) {
  return entries.toSorted((left, right) =>
    JSON.stringify(left).localeCompare(JSON.stringify(right)),
  );
}

/** The part of `entries` that an export of `format` holds: a calendar event has no state. */
export function selectExportedFields(format, entries) {
  return format === 'ics' ? entries.map(({summary, dueDate}) => ({summary, dueDate})) : entries;
}

export async function readExportEntries(format, bytes) {
  if (format === 'ics') {
    return readCalendarEvents(bytes).map(({summary, start}) =>
      createCalendarEntry(summary, start.date),
    );
  }
  const rows = format === 'csv' ? readCsvRows(bytes) : await readXlsxRows(bytes);
  return rows.map(row => createEntry(row.Ship, row.Item, row['Due date'], row.State));
}

function appendText(previousText, text) {
  return previousText ? `${previousText} ${text}` : text;
}

function splitIntoSections(page) {
  const sections = [];
  for (const run of page.filter(({y}) => y > FOOTER_TOP)) {
    const section = sections.at(-1);
    if (run.height !== SECTION_TITLE_HEIGHT) {
      section?.runs.push(run);
    } else if (section?.runs.length === 0) {
      section.title = appendText(section.title, run.text);
    } else {
      sections.push({title: run.text, runs: []});
    }
  }
  return sections;
}

/** The first line gives the columns. Cells are drawn left to right, so a step back starts a row. */
function splitIntoRows({title, runs}) {
  const headings = runs.filter(({y}) => y === runs[0].y);
  const rows = [];
  let previousColumnIndex = Infinity;
  for (const {x, text} of runs.slice(headings.length)) {
    const columnIndex = headings.findLastIndex(heading => heading.x <= x + 1);
    if (columnIndex < previousColumnIndex) {
      rows.push({section: title});
    }
    const heading = headings[columnIndex].text;
    rows.at(-1)[heading] = appendText(rows.at(-1)[heading], text);
    previousColumnIndex = columnIndex;
  }
  return rows;
}

/** The rows of the report's tables whose title starts with `title`, keyed by column heading. */
export function listReportRows(pages, title) {
  return pages
    .flatMap(splitIntoSections)
    .filter(section => section.title.startsWith(title))
    .flatMap(splitIntoRows);
}

/** Derives a ship's deadlines from nothing but the text of its report. */
export async function readReportEntries(shipName, bytes) {
  const pages = await readPdfPages(bytes);
  const certificates = listReportRows(pages, 'Certificates')
    .filter(row => row.State !== 'Withdrawn')
    .map(row => [row.Certificate, row.Expiry, row.State.replace(' Endorsement missed', '')]);
  const surveys = listReportRows(pages, 'Periodical surveys').map(row => [
    row.Survey,
    row.Due,
    row.State,
  ]);
  const recommendations = listReportRows(pages, 'Open recommendations').map(row => [
    `${row.Number}: ${row.Text}`,
    row.Due,
    row.State,
  ]);
  const itemGroups = groupBy(
    listReportRows(pages, 'Continuous items'),
    row => row.section + row.Due,
  );
  const items = [...itemGroups.values()].map(rows => [
    `${rows[0].section.replace('Continuous items: ', '')}: ${rows.length} item${rows.length > 1 ? 's' : ''}`,
    rows[0].Due,
    rows[0].State,
  ]);
  return [...certificates, ...surveys, ...recommendations, ...items]
    .filter(([, dueDate]) => dueDate !== '–')
    .map(cells => createEntry(shipName, ...cells));
}

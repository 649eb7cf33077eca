import {
  ALERT_LABELS,
  getFlagName,
  listStatusAlerts,
  type CalendarDate,
  type ClassRecord,
  type Ship,
  type ShipStatus,
} from '@keelmark/core';
import type {Content, DynamicContent} from 'pdfmake/interfaces';

import {formatDay} from './exportText';
import {COLORS, createFactGrid, createHeading, createStateCell, renderPdf} from './pdfLayout';
import {createText} from './pdfText';
import {containsEscapedGlyph, toPrintableRecords} from './printableText';
import {
  createCertificateTable,
  createContinuousItemTables,
  createLastVisitTable,
  createOpenItemTable,
  createSurveyTable,
} from './statusReportTables';

const TITLE_WIDTH = 459;
const FOOTER_TEXT_WIDTH = 435;
const MAX_FOOTER_NAME_LENGTH = 60;
const ESCAPED_GLYPH_NOTE =
  'Characters that this report cannot print are shown by their Unicode numbers, as [U+…]. The Keelmark app shows the original text.';

interface ReportOptions {
  /** The date for which states are computed. */
  today: CalendarDate;
  /** The server's own date, so that a report cannot be made to look older or newer than it is. */
  createdOn: CalendarDate;
  includesMemoranda: boolean;
}

function createMasthead({name, imoNumber}: Ship, options: ReportOptions): Content {
  const {today, createdOn, includesMemoranda} = options;
  const mark: Content = {
    canvas: [
      {type: 'rect', x: 0, y: 0, w: 44, h: 44, r: 11, color: COLORS.blue},
      {type: 'ellipse', x: 22, y: 22, r1: 10, lineColor: 'white', lineWidth: 2.8},
      {type: 'line', x1: 6, y1: 22, x2: 38, y2: 22, lineColor: 'white', lineWidth: 2.8},
    ],
  };
  const titles: Content[] = [
    {text: 'Ship status report', fontSize: 10, bold: true, color: COLORS.blue},
    createText(name, TITLE_WIDTH, {fontSize: 18, bold: true}),
    {
      text: [
        `IMO ${imoNumber}`,
        `Made ${formatDay(createdOn)} (UTC)`,
        `States as of ${formatDay(today)}`,
        ...(includesMemoranda ? [] : ['Memoranda not included']),
      ].join(' · '),
      color: COLORS.grey,
    },
  ];
  return {
    columns: [
      {width: 56, stack: [mark]},
      {width: TITLE_WIDTH, stack: titles},
    ],
  };
}

function createParticulars(ship: Ship): Content {
  return createFactGrid({
    'ID number': ship.imoNumber,
    'Call sign': ship.callSign,
    Flag: ship.flagCode && getFlagName(ship.flagCode),
    'Port of registry': ship.portOfRegistry,
    'Gross tonnage': ship.grossTonnage?.toLocaleString('en-GB') ?? null,
    'Deadweight (t)': ship.deadweight?.toLocaleString('en-GB') ?? null,
    'Build year': ship.buildYear,
    Yard: ship.yard,
    Owner: ship.ownerCompanyName,
    Manager: ship.managerCompanyName,
    Type: ship.shipType,
  });
}

function createClassDetails(classRecord: ClassRecord | null): Content {
  if (classRecord === null) {
    return createStateCell('no_class');
  }
  const {
    status,
    notation,
    classEntryDate,
    statusChanges: [lastChange],
  } = classRecord;
  return createFactGrid({
    Status: createStateCell(status),
    'Class entry date': classEntryDate && formatDay(classEntryDate),
    ...(lastChange && {'Status since': formatDay(lastChange.date), Reason: lastChange.reason}),
    Notation: notation,
  });
}

/** A name that is too long for the margin is omitted, because a shortened one could mislead. */
function createFooter({name, imoNumber}: Ship, {createdOn}: ReportOptions): DynamicContent {
  const text = [
    ...(name.length <= MAX_FOOTER_NAME_LENGTH ? [name] : []),
    `IMO ${imoNumber}`,
    `Made by Keelmark on ${formatDay(createdOn)}`,
  ].join(' · ');
  return (pageNumber, pageCount) => ({
    margin: [40, 18, 40, 0],
    color: COLORS.grey,
    columns: [
      {width: FOOTER_TEXT_WIDTH, ...createText(text, FOOTER_TEXT_WIDTH)},
      {width: 80, text: `Page ${pageNumber} of ${pageCount}`, alignment: 'right'},
    ],
  });
}

function createBody(status: ShipStatus, {today, includesMemoranda}: ReportOptions): Content[] {
  const alerts = listStatusAlerts(status, today).map(alert => ALERT_LABELS[alert]);
  return [
    alerts.length > 0
      ? {text: alerts.join(' · '), fontSize: 11, bold: true, color: COLORS.red, marginTop: 12}
      : [],
    createHeading('Particulars'),
    createParticulars(status.ship),
    createHeading('Class'),
    createClassDetails(status.classRecord),
    createCertificateTable(status, today),
    createSurveyTable(status, today),
    createOpenItemTable(status, 'recommendation', today),
    includesMemoranda ? createOpenItemTable(status, 'memorandum', today) : [],
    createLastVisitTable(status),
    createContinuousItemTables(status, today),
  ];
}

/** Renders a ship's published records. Drafts in `status` are left out, for staff too. */
export function renderStatusReport(status: ShipStatus, options: ReportOptions): Promise<Buffer> {
  const printableStatus = toPrintableRecords(status);
  const masthead = createMasthead(printableStatus.ship, options);
  const body = createBody(printableStatus, options);
  const glyphNote = containsEscapedGlyph([masthead, body])
    ? {text: ESCAPED_GLYPH_NOTE, color: COLORS.amber, marginTop: 8}
    : [];

  return renderPdf({
    info: {
      title: `Ship status report: ${status.ship.name}`,
      creator: 'Keelmark',
      creationDate: new Date(options.createdOn),
    },
    footer: createFooter(printableStatus.ship, options),
    content: [masthead, glyphNote, ...body],
  });
}

import {splitIntoChunks, STATE_LABELS} from '@keelmark/core';
import pdfmake from 'pdfmake';
import type {Content, CustomTableLayout, TableCell, TDocumentDefinitions} from 'pdfmake/interfaces';

import {DEFAULT_FONT_FAMILY, FONT_FAMILIES} from './pdfFonts';
import {BODY_FONT_SIZE, createText} from './pdfText';

export const COLORS = {
  blue: '#0B5D8A',
  blueTint: '#EDF6FB',
  green: '#207D45',
  amber: '#945F08',
  red: '#CF292A',
  text: '#0D1B2A',
  grey: '#3D5468',
  hairline: '#D5DEE5',
};

const STATE_COLORS: Partial<Record<keyof typeof STATE_LABELS, string>> = {
  overdue: COLORS.red,
  suspended: COLORS.red,
  withdrawn: COLORS.red,
  expired: COLORS.red,
  in_window: COLORS.blue,
  due_soon: COLORS.amber,
  ok: COLORS.green,
  in_class: COLORS.green,
};

/** The library drops an unbreakable row that is taller than a page. Text up to this length fits. */
const MAX_UNBREAKABLE_TEXT_LENGTH = 500;

const LINE_WIDTH = 0.5;
const HEADING_WIDTH = 500;
const FACT_LABEL_WIDTH = 76;
const FACT_VALUE_WIDTH = 165.5;

const FONT_PATHS = Object.values(FONT_FAMILIES).flatMap(family => Object.values(family));

const TABLE_LAYOUT: CustomTableLayout = {
  hLineWidth: () => LINE_WIDTH,
  hLineColor: () => COLORS.hairline,
  vLineWidth: () => 0,
  paddingTop: () => 3.5,
  paddingBottom: () => 3.5,
};

type Cell = Content | null;

export function createStateCell(state: keyof typeof STATE_LABELS): Content {
  return {text: STATE_LABELS[state], bold: true, color: STATE_COLORS[state] ?? COLORS.grey};
}

export function createHeading(text: string) {
  return {
    ...createText(text, HEADING_WIDTH, {fontSize: 12, bold: true}),
    color: COLORS.blue,
    marginTop: 14,
    marginBottom: 3,
  };
}

interface TableSection {
  title: string;
  columns: Record<string, number>;
  rows: Cell[][];
  emptyText: string;
}

function createCell(cell: Cell | undefined, width: number): Content {
  return typeof cell === 'string' ? createText(cell, width) : (cell ?? '–');
}

function isLongText(cell: Cell): boolean {
  return (
    typeof cell === 'string' && (cell.length > MAX_UNBREAKABLE_TEXT_LENGTH || cell.includes('\n'))
  );
}

/** The title and headings are header rows, so they repeat on each page and never end one. */
export function createTableSection({title, columns, rows, emptyText}: TableSection): Content {
  if (rows.length === 0) {
    return {
      stack: [createHeading(title), {text: emptyText, color: COLORS.grey}],
      unbreakable: true,
    };
  }
  const headings = Object.keys(columns);
  const widths = Object.values(columns);
  const hasLongRows = rows.some(row => row.some(isLongText));
  const titleCell: TableCell = {
    ...createHeading(title),
    marginLeft: -4,
    marginBottom: 0,
    colSpan: headings.length,
  };
  return {
    layout: {...TABLE_LAYOUT, hLineWidth: lineIndex => (lineIndex === 0 ? 0 : LINE_WIDTH)},
    table: {
      headerRows: 2,
      dontBreakRows: !hasLongRows,
      keepWithHeaderRows: hasLongRows ? 0 : 1,
      widths,
      body: [
        [titleCell, ...headings.slice(1).map(() => '')],
        headings.map(text => ({text, bold: true, fillColor: COLORS.blueTint})),
        ...rows.map(row => widths.map((width, index) => createCell(row[index], width))),
      ],
    },
  };
}

/** Label and value pairs, two to a row. */
export function createFactGrid(facts: Record<string, Cell>): Content {
  const cells = Object.entries(facts).flatMap(([label, value]): TableCell[] => [
    {text: label, color: COLORS.grey},
    createCell(value, FACT_VALUE_WIDTH),
  ]);
  const body = splitIntoChunks(cells, 4).map(row => (row.length === 4 ? row : [...row, '', '']));
  const widths = [FACT_LABEL_WIDTH, FACT_VALUE_WIDTH, FACT_LABEL_WIDTH, FACT_VALUE_WIDTH];
  return {layout: TABLE_LAYOUT, table: {widths, body}};
}

export function renderPdf(definition: TDocumentDefinitions): Promise<Buffer> {
  // The library keeps these settings globally, and reads them when a document is created.
  pdfmake.setFonts(FONT_FAMILIES);
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy(path => FONT_PATHS.includes(path));
  return pdfmake
    .createPdf({
      pageSize: 'A4',
      pageMargins: [40, 40, 40, 56],
      defaultStyle: {font: DEFAULT_FONT_FAMILY, fontSize: BODY_FONT_SIZE, color: COLORS.text},
      ...definition,
    })
    .getBuffer();
}

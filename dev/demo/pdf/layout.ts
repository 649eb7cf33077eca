import pdfmake from 'pdfmake';
import type {Content, CustomTableLayout, Size, StyleDictionary} from 'pdfmake/interfaces';

export const BLUE = '#0B5D8A';
const GREY = '#3D5468';
const A4_POINTS = {width: 595.28, height: 841.89};

/** Standard PDF fonts, which need no font file. */
const FONTS = {
  Times: {normal: 'Times-Roman', bold: 'Times-Bold', italics: 'Times-Italic'},
  Helvetica: {normal: 'Helvetica', bold: 'Helvetica-Bold'},
};
const FONT_NAMES = Object.values(FONTS).flatMap(family => Object.values(family));

const STYLES: StyleDictionary = {
  issuer: {fontSize: 11, bold: true, color: BLUE, characterSpacing: 3, alignment: 'center'},
  title: {font: 'Times', fontSize: 24, bold: true, alignment: 'center', margin: [0, 22, 0, 6]},
  subtitle: {font: 'Times', fontSize: 12, italics: true, color: GREY, alignment: 'center'},
  heading: {fontSize: 12, bold: true, color: BLUE, margin: [0, 18, 0, 6]},
  label: {fontSize: 9, color: GREY},
  tableHeader: {bold: true, color: BLUE, fillColor: '#EDF6FB'},
};

export const RULED_LAYOUT: CustomTableLayout = {
  hLineWidth: () => 0.5,
  hLineColor: () => '#C5D3DE',
  vLineWidth: () => 0,
  paddingTop: () => 7,
  paddingBottom: () => 2,
};

export function createLetterhead(): Content[] {
  const svg = `<svg viewBox="0 0 24 24" fill="none" stroke="${BLUE}" stroke-width="2"><circle cx="12" cy="12" r="7"/><path d="M1 12h22"/></svg>`;
  return [
    {svg, width: 48, alignment: 'center'},
    {text: 'KEELMARK REGISTER OF SHIPPING', style: 'issuer'},
  ];
}

/** The first of `rows` is the header. By default the first column takes the spare width. */
export function createTable([header = [], ...rows]: string[][], widths?: Size[]): Content {
  return {
    layout: RULED_LAYOUT,
    table: {
      headerRows: 1,
      dontBreakRows: true,
      widths: widths ?? header.map((_, index) => (index === 0 ? '*' : 100)),
      body: [
        header.map(text => ({text, style: 'tableHeader'})),
        ...rows.map(row => row.map(text => ({text}))),
      ],
    },
  };
}

function createBorder(inset: number, lineWidth: number) {
  const size = {w: A4_POINTS.width - 2 * inset, h: A4_POINTS.height - 2 * inset};
  return {type: 'rect', x: inset, y: inset, ...size, lineWidth, lineColor: BLUE} as const;
}

export function renderPdf(options: {
  title: string;
  content: Content[];
  hasBorder?: boolean;
}): Promise<Buffer> {
  const {title, content, hasBorder} = options;
  // The library keeps these settings globally, and the server in this process sets its own.
  pdfmake.setFonts(FONTS);
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy(name => FONT_NAMES.includes(name));
  return pdfmake
    .createPdf({
      info: {title},
      pageSize: A4_POINTS,
      pageMargins: [64, 52, 64, 70],
      defaultStyle: {font: 'Helvetica', fontSize: 10.5, lineHeight: 1.3, color: '#0D1B2A'},
      styles: STYLES,
      background: () => (hasBorder ? {canvas: [createBorder(24, 2), createBorder(29, 0.5)]} : null),
      footer: (pageNumber, pageCount) => ({
        text: `Specimen for a fictitious ship  ·  Page ${pageNumber} of ${pageCount}`,
        style: 'label',
        alignment: 'center',
        marginTop: 16,
      }),
      content,
    })
    .getBuffer();
}

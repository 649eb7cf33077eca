import {parse} from 'csv-parse/sync';
import {strFromU8, unzipSync} from 'fflate';
import {getDocument, VerbosityLevel} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {readSheet} from 'read-excel-file/node';
import {convertIcsCalendar} from 'ts-ics';

// None of these libraries is the one that writes the format.

export const HOSTILE_SHIP_NAME = '=1+1, "Ægir" <b>Ωμέγα</b> Нева';

export async function fetchFile(client, path) {
  const response = await client.send('GET', path);
  if (!response.ok) {
    throw new Error(`GET ${path} returned ${response.status}`);
  }
  return Buffer.from(await response.arrayBuffer());
}

/** Line wrapping adds and removes white space, so PDF text is compared without it. */
export function removeWhiteSpace(text) {
  return text.replace(/\s/g, '');
}

/** Returns the text runs of each page in drawing order, positioned in points from bottom left. */
export async function readPdfPages(bytes) {
  const pdf = await getDocument({data: new Uint8Array(bytes), verbosity: VerbosityLevel.ERRORS})
    .promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const {items} = await (await pdf.getPage(pageNumber)).getTextContent();
    pages.push(
      items
        .filter(({str}) => str.trim() !== '')
        .map(({str, width, height, transform}) => ({
          text: str,
          width,
          height,
          x: transform[4],
          y: transform[5],
        })),
    );
  }
  await pdf.destroy();
  return pages;
}

export function joinTextRuns(runs) {
  return runs.map(({text}) => text).join(' ');
}

export async function readPdfText(bytes) {
  return joinTextRuns((await readPdfPages(bytes)).flat());
}

/** Every XML part of a workbook, whether or not a cell refers to it. */
export function readXlsxXml(bytes) {
  return Object.values(unzipSync(bytes))
    .map(part => strFromU8(part))
    .join('\n');
}

export async function readXlsxRows(bytes) {
  const [headings, ...rows] = await readSheet(bytes);
  return rows.map(row => Object.fromEntries(headings.map((name, index) => [name, row[index]])));
}

export function readCsvRows(bytes) {
  return parse(bytes, {bom: true, columns: true});
}

export function readCalendarEvents(bytes) {
  return convertIcsCalendar(undefined, bytes.toString()).events ?? [];
}

import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {create as parseFont} from 'fontkit';

import {toSingleLine} from './exportText';

const require = createRequire(import.meta.url);

/** Roboto covers the Latin, Greek and Cyrillic scripts. */
export const FONT_PATHS = {
  normal: require.resolve('pdfmake/fonts/Roboto/Roboto-Regular.ttf'),
  bold: require.resolve('pdfmake/fonts/Roboto/Roboto-Medium.ttf'),
};

const font = parseFont(readFileSync(FONT_PATHS.normal));

/** The library wraps a word in quadratic time, so longer words are split beforehand. */
const LONG_WORD_PATTERN = /\S{200}(?=\S)/gu;

/** The font lacks this mark of class notations, which plain text conventionally writes as a plus. */
const MALTESE_CROSS_PATTERN = /✠/g;

/** The library prints a character that the font lacks as a blank, so its code point is printed. */
function escapeMissingGlyph(character: string): string {
  const codePoint = character.codePointAt(0) ?? 0;
  return 'hasGlyphForCodePoint' in font && font.hasGlyphForCodePoint(codePoint)
    ? character
    : `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`;
}

function toPrintableText(text: string, isMultiline: boolean): string {
  return (isMultiline ? text.split('\n') : [text])
    .map(toSingleLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .normalize('NFC')
    .replace(MALTESE_CROSS_PATTERN, '+')
    .replace(LONG_WORD_PATTERN, '$&\n')
    .replace(/\P{ASCII}/gu, escapeMissingGlyph);
}

/** Copies `records` with every string made printable. Only `text` fields keep their line breaks. */
export function toPrintableRecords<Records>(records: Records): Records {
  return JSON.parse(JSON.stringify(records), (key, value: unknown) =>
    typeof value === 'string' ? toPrintableText(value, key === 'text') : value,
  ) as Records;
}

export function containsEscapedGlyph(content: unknown): boolean {
  return /\[U\+[0-9A-F]{4,6}\]/.test(JSON.stringify(content));
}

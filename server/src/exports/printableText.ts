import {toSingleLine} from './exportText';
import {findFontFamily} from './pdfFonts';

/** The library wraps a word in quadratic time, so longer words are split beforehand. */
const LONG_WORD_PATTERN = /\S{200}(?=\S)/gu;

/** The library prints a character that no font has as a blank, so its code point is printed. */
function escapeMissingGlyph(character: string): string {
  const codePoint = character.codePointAt(0) ?? 0;
  return findFontFamily(character)
    ? character
    : `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`;
}

function toPrintableText(text: string, isMultiline: boolean): string {
  return (isMultiline ? text.split('\n') : [text])
    .map(toSingleLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .normalize('NFC')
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
  return /U\+[0-9A-F]{4}/.test(JSON.stringify(content));
}

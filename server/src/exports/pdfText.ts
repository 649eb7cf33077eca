import createBidi from 'bidi-js';
import type {ContentText} from 'pdfmake/interfaces';

import {DEFAULT_FONT_FAMILY, findFontFamily, loadFont, type FontFamily} from './pdfFonts';

// pdfmake has no font fallback, and places words from left to right in every script.

export const BODY_FONT_SIZE = 8.5;

const RIGHT_TO_LEFT_LETTER = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Nko}]/u;
/** Letters that are shaped together, with their marks, tatweels and joiners. */
const RIGHT_TO_LEFT_WORD = String.raw`(?:(?=[\p{L}\p{N}])${RIGHT_TO_LEFT_LETTER.source}|[\p{M}\u0640\p{Join_Control}])+`;
/** A line may end after any Chinese, Japanese or Korean character. */
const UNBREAKABLE_CHARACTER = String.raw`[^\s\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]`;
const RUN_PATTERN = new RegExp(String.raw`${RIGHT_TO_LEFT_WORD}|\p{ASCII}+|.`, 'gsu');

const bidi = createBidi();

interface TextStyle {
  fontSize?: number;
  bold?: boolean;
}

interface TextRun {
  text: string;
  font: FontFamily;
  wordBreak?: 'break-all';
}

function splitIntoRuns(text: string): TextRun[] {
  return (text.match(RUN_PATTERN) ?? []).flatMap(runText => {
    const font = findFontFamily(runText);
    return font
      ? {text: runText, font}
      : Array.from(runText, character => ({
          text: character,
          font: findFontFamily(character) ?? DEFAULT_FONT_FAMILY,
        }));
  });
}

function measureText(text: string, {fontSize = BODY_FONT_SIZE, bold = false}: TextStyle): number {
  return splitIntoRuns(text).reduce((width, run) => {
    const font = loadFont(run.font, bold);
    return width + (font.layout(run.text).advanceWidth * fontSize) / font.unitsPerEm;
  }, 0);
}

/** How many characters of the full em width fit `maxWidth`. */
function getMaxWordLength(maxWidth: number, {fontSize = BODY_FONT_SIZE}: TextStyle): number {
  return Math.floor(maxWidth / fontSize);
}

/** pdfmake lets a word of several runs overflow its column, so a long one may break anywhere. */
function splitIntoWrappingRuns(paragraph: string, maxWordLength: number): TextRun[] {
  const longWordPattern = new RegExp(`(${UNBREAKABLE_CHARACTER}{${maxWordLength + 1},})`, 'u');
  return paragraph.split(longWordPattern).flatMap(part => {
    const wordBreak = longWordPattern.test(part) ? 'break-all' : undefined;
    return splitIntoRuns(part).map(run => ({...run, wordBreak}));
  });
}

/** The index ranges of lines that fit `maxWidth`, without their trailing spaces. */
function findLineRanges(paragraph: string, maxWidth: number, style: TextStyle) {
  const maxWordLength = getMaxWordLength(maxWidth, style);
  const lines: {start: number; end: number; width: number}[] = [];
  for (const {0: word, index} of paragraph.matchAll(
    new RegExp(`\\S{1,${maxWordLength}} ?`, 'gu'),
  )) {
    const width = measureText(word, style);
    const end = index + word.trimEnd().length;
    const line = lines.at(-1);
    if (line && line.width + width <= maxWidth) {
      Object.assign(line, {end, width: line.width + width});
    } else {
      lines.push({start: index, end, width});
    }
  }
  return lines;
}

/** The font engine reverses a right-to-left word as it shapes it, so it needs the reading order. */
function restoreReadingOrder({text, font}: TextRun): TextRun {
  return {text: RIGHT_TO_LEFT_LETTER.test(text) ? Array.from(text).reverse().join('') : text, font};
}

/** The order of right-to-left words depends on where lines end, so this breaks them too. */
function layOutParagraph(paragraph: string, maxWidth: number, style: TextStyle): TextRun[][] {
  if (!RIGHT_TO_LEFT_LETTER.test(paragraph)) {
    return [splitIntoWrappingRuns(paragraph, getMaxWordLength(maxWidth, style))];
  }
  const levels = bidi.getEmbeddingLevels(paragraph);
  return findLineRanges(paragraph, maxWidth, style).map(({start, end}) => {
    const line = bidi.getReorderedString(paragraph, levels, start, end - 1).slice(start, end);
    return splitIntoRuns(line).map(restoreReadingOrder);
  });
}

/** A text node for printable `text` in any script, within a column of `maxWidth` points. */
export function createText(text: string, maxWidth: number, style: TextStyle = {}): ContentText {
  if (findFontFamily(text.replaceAll('\n', '')) === DEFAULT_FONT_FAMILY) {
    return {text, ...style};
  }
  const lines = text.split('\n').flatMap(paragraph => layOutParagraph(paragraph, maxWidth, style));
  return {text: lines.flatMap((runs, index) => (index === 0 ? runs : ['\n', ...runs])), ...style};
}

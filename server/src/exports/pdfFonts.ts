import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {create as parseFont, type Font} from 'fontkit';

const require = createRequire(import.meta.url);

// These packages export only their entry point, beside whose directory are the font files.
const HAN_PATH = path.resolve(
  require.resolve('@embedpdf/fonts-sc'),
  '../../fonts/NotoSansHans-Regular.otf',
);
const KOREAN_PATH = path.resolve(
  require.resolve('@embedpdf/fonts-kr'),
  '../../fonts/NotoSansKR-Regular.otf',
);

/** A character is printed in the first family that has it. */
export const FONT_FAMILIES = {
  /** Latin, Greek and Cyrillic. */
  Roboto: {
    normal: require.resolve('pdfmake/fonts/Roboto/Roboto-Regular.ttf'),
    bold: require.resolve('pdfmake/fonts/Roboto/Roboto-Medium.ttf'),
  },
  /** Arabic, Hebrew and symbols, such as the Maltese cross of class notations. */
  DejaVu: {
    normal: require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'),
    bold: require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'),
  },
  /** Chinese and Japanese. CJK fonts are slow to embed, so each has only one weight. */
  NotoHan: {normal: HAN_PATH, bold: HAN_PATH},
  NotoKorean: {normal: KOREAN_PATH, bold: KOREAN_PATH},
};

export type FontFamily = keyof typeof FONT_FAMILIES;

export const DEFAULT_FONT_FAMILY: FontFamily = 'Roboto';

const loadedFonts = new Map<string, Font>();

/** Reads a font on first use, because the CJK ones take 13 MB and most reports need none. */
export function loadFont(family: FontFamily, isBold: boolean): Font {
  const filePath = FONT_FAMILIES[family][isBold ? 'bold' : 'normal'];
  const font = loadedFonts.get(filePath) ?? (parseFont(readFileSync(filePath)) as Font);
  loadedFonts.set(filePath, font);
  return font;
}

/** The first family that has every character of `text` in both weights. */
export function findFontFamily(text: string): FontFamily | undefined {
  const codePoints = Array.from(text, character => character.codePointAt(0) ?? 0);
  const hasGlyphs = (font: Font) => codePoints.every(point => font.hasGlyphForCodePoint(point));
  return (Object.keys(FONT_FAMILIES) as FontFamily[]).find(
    family => hasGlyphs(loadFont(family, false)) && hasGlyphs(loadFont(family, true)),
  );
}

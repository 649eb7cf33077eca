import {FLAG_CODES, groupBy} from '@keelmark/core';
import countries from 'i18n-iso-countries';

/** Maritime spellings, second registers and their codes, beyond the ISO 3166 names. */
const OTHER_NAMES: Record<string, readonly string[]> = {
  AG: ['Antigua'],
  BN: ['Brunei'],
  CD: ['DR Congo'],
  CN: ['PR China', 'PRC'],
  CV: ['Cabo Verde'],
  DK: ['DIS', 'Denmark DIS', 'Denmark International Register', 'Danish International Register'],
  ES: ['Canary Islands', 'Spain Canary Islands', 'Spain CSR', 'Spain REC'],
  FK: ['Falkland Islands'],
  FM: ['Micronesia'],
  FO: ['Faeroe Islands', 'Faroes', 'Faeroes', 'FAS', 'Faroe Islands FAS', 'Faeroes FAS'],
  FR: [
    'RIF',
    'FIS',
    'France RIF',
    'France International Register',
    'French International Register',
  ],
  HK: ['Hong Kong China', 'Hong Kong SAR', 'Hongkong'],
  IE: ['Irish Republic'],
  KN: ['St Kitts', 'St Christopher and Nevis'],
  KP: ['Korea Democratic Republic', "Democratic People's Republic of Korea", 'DPR Korea', 'DPRK'],
  LA: ['Laos'],
  MD: ['Moldova'],
  MH: ['RMI'],
  MM: ['Union of Myanmar', 'Burma'],
  MO: ['Macau', 'Macao China'],
  NO: ['NIS', 'Norway NIS', 'Norway International Register', 'Norwegian International Register'],
  PT: ['Madeira', 'PMD', 'Portugal MAR', 'Madeira MAR', 'Portugal Madeira'],
  SY: ['Syria'],
  SZ: ['Swaziland'],
  TW: ['Republic of China', 'Chinese Taipei', 'Taiwan China'],
  TZ: ['Zanzibar', 'Tanzania Zanzibar'],
  VC: ['St Vincent', 'SVG'],
  VN: ['Viet Nam'],
};

const IGNORED_WORDS = ['the', 'of', 'and', 'ship'];
const WORD_VARIANTS = new Map([
  ['saint', 'st'],
  ['is', 'islands'],
  ['rep', 'republic'],
  ['int', 'international'],
  ['peoples', 'people'],
]);
const CODE_SUFFIX = /^(.+)\(([a-z]{2,3})\)$/i;

/** Ignores case, accents and word order, so that "Korea (South)" equals "South Korea". */
function toLookupKey(name: string): string {
  const words = name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}|['’]s?|(?<=\b\p{L})\./gu, '')
    .split(/[\s.,&()-]+/)
    .filter(Boolean);
  // A single word may be a code, such as IS or AND.
  return words.length === 1
    ? words.join()
    : words
        .filter(word => !IGNORED_WORDS.includes(word))
        .map(word => WORD_VARIANTS.get(word) ?? word)
        .sort()
        .join(' ');
}

function listLookupKeys(code: string): string[] {
  const names = [
    code,
    countries.alpha2ToAlpha3(code) ?? code,
    ...(countries.getName(code, 'en', {select: 'all'}) ?? []),
    ...(OTHER_NAMES[code] ?? []),
  ];
  return [...new Set(names.map(toLookupKey))];
}

const FLAGS_BY_KEY = groupBy(
  FLAG_CODES.flatMap(code => listLookupKeys(code).map(key => ({key, code}))),
  ({key}) => key,
);

function findFlagCode(name: string): string | null {
  const flags =
    FLAGS_BY_KEY.get(toLookupKey(name)) ??
    FLAGS_BY_KEY.get(toLookupKey(name.replace(/\brepublic of\b/i, '')));
  // A name that two countries share, such as Congo, identifies neither.
  return flags?.length === 1 ? flags[0].code : null;
}

/** Returns the ISO 3166-1 alpha-2 code, or null unless all of `cell` names one flag state. */
export function parseFlag(cell: string): string | null {
  const [, name = '', code = ''] = CODE_SUFFIX.exec(cell) ?? [];
  const namedCode = findFlagCode(name);
  return findFlagCode(cell) ?? (namedCode === findFlagCode(code) ? namedCode : null);
}

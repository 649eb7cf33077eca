import english from 'i18n-iso-countries/langs/en.json' with {type: 'json'};

const FLAG_NAMES = new Map(
  Object.entries(english.countries).map(([code, names]) => [code, [names].flat()[0] ?? code]),
);

/** ISO 3166-1 alpha-2 codes. */
export const FLAG_CODES = [...FLAG_NAMES.keys()];

export function getFlagName(flagCode: string): string {
  return FLAG_NAMES.get(flagCode) ?? flagCode;
}

import type {CertificateKind, CycleKind} from '../schemas/enums';
import {CYCLE_MONTHS} from './surveyCycle';

export interface CatalogueEntry {
  title: string;
  /** The name in everyday use, which also starts the names of its surveys. */
  shortName: string;
  kind: CertificateKind;
  /** Null for a certificate that does not expire. */
  termMonths: number | null;
  cycleKinds: CycleKind[];
}

const ANNUAL_AND_INTERMEDIATE: CycleKind[] = ['annual', 'statutory_intermediate', 'renewal'];
const ANNUAL_ONLY: CycleKind[] = ['annual', 'renewal'];
const AUDITED: CycleKind[] = ['audit_intermediate', 'renewal'];

function defineStatutory(
  shortName: string,
  title: string,
  cycleKinds: CycleKind[],
): CatalogueEntry {
  return {shortName, title, cycleKinds, kind: 'statutory', termMonths: CYCLE_MONTHS};
}

export const CERTIFICATE_CATALOGUE: readonly CatalogueEntry[] = [
  {
    shortName: 'Class',
    title: 'Certificate of Class',
    kind: 'class',
    termMonths: CYCLE_MONTHS,
    cycleKinds: ['annual', 'class_intermediate', 'renewal', 'bottom'],
  },
  defineStatutory(
    'Safety Construction',
    'Cargo Ship Safety Construction Certificate',
    ANNUAL_AND_INTERMEDIATE,
  ),
  defineStatutory(
    'Safety Equipment',
    'Cargo Ship Safety Equipment Certificate',
    ANNUAL_AND_INTERMEDIATE,
  ),
  defineStatutory('Safety Radio', 'Cargo Ship Safety Radio Certificate', ANNUAL_ONLY),
  defineStatutory('Load Line', 'International Load Line Certificate', ANNUAL_ONLY),
  {...defineStatutory('Tonnage', 'International Tonnage Certificate (1969)', []), termMonths: null},
  defineStatutory(
    'IOPP',
    'International Oil Pollution Prevention Certificate',
    ANNUAL_AND_INTERMEDIATE,
  ),
  defineStatutory(
    'IAPP',
    'International Air Pollution Prevention Certificate',
    ANNUAL_AND_INTERMEDIATE,
  ),
  defineStatutory('Sewage', 'International Sewage Pollution Prevention Certificate', ['renewal']),
  defineStatutory(
    'Ballast Water',
    'International Ballast Water Management Certificate',
    ANNUAL_AND_INTERMEDIATE,
  ),
  defineStatutory('SMC', 'Safety Management Certificate', AUDITED),
  defineStatutory('ISSC', 'International Ship Security Certificate', AUDITED),
  defineStatutory('MLC', 'Maritime Labour Certificate', AUDITED),
];

/** The kinds of survey whose window is also their certificate's endorsement window. */
export const ENDORSING_CYCLE_KINDS: readonly CycleKind[] = ['annual', 'audit_intermediate'];

const ENTRIES_BY_NAME = new Map(
  CERTIFICATE_CATALOGUE.flatMap(entry => [
    [entry.title.toLowerCase(), entry],
    [entry.shortName.toLowerCase(), entry],
  ]),
);

/** Finds the entry whose title or short name is `name`, regardless of case. */
export function findCatalogueEntry(name: string): CatalogueEntry | undefined {
  return ENTRIES_BY_NAME.get(name.toLowerCase());
}

import type {CertificateKind, CycleKind} from '@keelmark/core';

export interface CertificateType {
  title: string;
  /** Prefix of the number printed on the copy. */
  code: string;
  kind: CertificateKind;
  /** The convention or rules under which the certificate is issued. */
  instrument: string;
  statement: string;
  /** Name of each periodical survey. A certificate without surveys has no expiry. */
  surveys: Partial<Record<CycleKind, string>>;
}

const SOLAS = 'the International Convention for the Safety of Life at Sea, 1974, as amended';
const MARPOL =
  'the International Convention for the Prevention of Pollution from Ships, 1973, as amended';

export const CLASS_CERTIFICATE: CertificateType = {
  title: 'Certificate of Class',
  code: 'CLS',
  kind: 'class',
  instrument: 'the Rules for the Classification of Steel Ships',
  statement:
    'the hull, machinery and equipment have been surveyed and found to comply with the Rules, and the ship is entered in the Register with the notation shown above.',
  surveys: {
    annual: 'Class annual survey',
    class_intermediate: 'Class intermediate survey',
    renewal: 'Class renewal survey',
    bottom: 'Bottom survey',
  },
};

export const SAFETY_EQUIPMENT_CERTIFICATE: CertificateType = {
  title: 'Cargo Ship Safety Equipment Certificate',
  code: 'SEQ',
  kind: 'statutory',
  instrument: SOLAS,
  statement:
    'the ship has been surveyed under regulation I/8, and its fire safety systems, life-saving appliances and navigational equipment comply with the Convention.',
  surveys: {
    annual: 'Safety Equipment annual survey',
    statutory_intermediate: 'Safety Equipment periodical survey',
  },
};

export const SAFETY_RADIO_CERTIFICATE: CertificateType = {
  title: 'Cargo Ship Safety Radio Certificate',
  code: 'SRA',
  kind: 'statutory',
  instrument: SOLAS,
  statement:
    'the ship has been surveyed under regulation I/9, and its radio installations comply with the Convention for sea areas A1, A2 and A3.',
  surveys: {annual: 'Safety Radio periodical survey'},
};

export const CHEMICAL_FITNESS_CERTIFICATE: CertificateType = {
  title: 'International Certificate of Fitness for the Carriage of Dangerous Chemicals in Bulk',
  code: 'IBC',
  kind: 'statutory',
  instrument: 'the International Bulk Chemical Code',
  statement:
    'the ship has been surveyed under section 1.5 of the Code and is suitable for the carriage in bulk of the products on its approved list.',
  surveys: {annual: 'Chemical Code annual survey'},
};

export const GAS_FITNESS_CERTIFICATE: CertificateType = {
  title: 'International Certificate of Fitness for the Carriage of Liquefied Gases in Bulk',
  code: 'IGC',
  kind: 'statutory',
  instrument: 'the International Gas Carrier Code',
  statement:
    'the ship has been surveyed under section 1.4 of the Code and is suitable for the carriage in bulk of propane, butane and anhydrous ammonia.',
  surveys: {annual: 'Gas Code annual survey'},
};

/** The certificates that every demo ship in service carries. */
export const COMMON_CERTIFICATES: CertificateType[] = [
  CLASS_CERTIFICATE,
  {
    title: 'International Load Line Certificate',
    code: 'ILL',
    kind: 'statutory',
    instrument: 'the International Convention on Load Lines, 1966, and its Protocol of 1988',
    statement:
      'the ship has been surveyed under article 14, and its freeboards have been assigned and its load lines marked in accordance with the Convention.',
    surveys: {annual: 'Load Line annual survey'},
  },
  {
    title: 'Cargo Ship Safety Construction Certificate',
    code: 'SCO',
    kind: 'statutory',
    instrument: SOLAS,
    statement:
      'the ship has been surveyed under regulation I/10, and the condition of its structure, machinery and equipment complies with chapters II-1 and II-2 of the Convention.',
    surveys: {annual: 'Safety Construction annual survey'},
  },
  SAFETY_EQUIPMENT_CERTIFICATE,
  SAFETY_RADIO_CERTIFICATE,
  {
    title: 'International Oil Pollution Prevention Certificate',
    code: 'IOPP',
    kind: 'statutory',
    instrument: MARPOL,
    statement:
      'the ship has been surveyed under regulation 6 of Annex I, and its structure, equipment, systems and arrangements comply with that Annex.',
    surveys: {annual: 'IOPP annual survey', statutory_intermediate: 'IOPP intermediate survey'},
  },
  {
    title: 'International Air Pollution Prevention Certificate',
    code: 'IAPP',
    kind: 'statutory',
    instrument: MARPOL,
    statement:
      'the ship has been surveyed under regulation 5 of Annex VI, and its engines, fuel systems and incinerator comply with that Annex.',
    surveys: {annual: 'IAPP annual survey', statutory_intermediate: 'IAPP intermediate survey'},
  },
  {
    title: 'International Tonnage Certificate (1969)',
    code: 'ITC',
    kind: 'statutory',
    instrument: 'the International Convention on Tonnage Measurement of Ships, 1969',
    statement: 'the tonnages of the ship have been determined in accordance with the Convention.',
    surveys: {},
  },
  {
    title: 'Safety Management Certificate',
    code: 'SMC',
    kind: 'statutory',
    instrument: SOLAS,
    statement:
      'the safety management system of the ship has been audited and complies with the International Safety Management Code.',
    surveys: {audit_intermediate: 'ISM intermediate audit'},
  },
  {
    title: 'International Ship Security Certificate',
    code: 'ISSC',
    kind: 'statutory',
    instrument: 'the International Ship and Port Facility Security Code',
    statement:
      'the security system of the ship has been verified under section 19.1 of part A of the Code, and the ship carries an approved security plan.',
    surveys: {audit_intermediate: 'ISPS intermediate verification'},
  },
  {
    title: 'Maritime Labour Certificate',
    code: 'MLC',
    kind: 'statutory',
    instrument: 'the Maritime Labour Convention, 2006, as amended',
    statement:
      'the ship has been inspected, and the working and living conditions of its seafarers meet the requirements of the Convention.',
    surveys: {audit_intermediate: 'MLC intermediate inspection'},
  },
];

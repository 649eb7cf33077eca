import {
  CERTIFICATE_KINDS,
  CERTIFICATE_STATUSES,
  CLASS_STATUSES,
  CYCLE_KINDS,
  RECOMMENDATION_KINDS,
  RECOMMENDATION_STATUSES,
} from '../schemas/enums';
import type {ImportKind} from '../schemas/imports';

export interface ImportField {
  /** The key in an import's `mapping` and `fixed`. */
  name: string;
  /** The column heading in the template. */
  heading: string;
  /** A `reference` is text, except that a spreadsheet's formatting of a number is removed. */
  type: 'imoNumber' | 'text' | 'reference' | 'integer' | 'date' | 'flag' | 'boolean' | 'enum';
  enumValues?: readonly string[];
  /** True when no row can be matched to a record without this field. */
  isRequired?: boolean;
}

const IMO_NUMBER: ImportField = {
  name: 'imoNumber',
  heading: 'ID number',
  type: 'imoNumber',
  isRequired: true,
};
const DUE_DATE: ImportField = {name: 'dueDate', heading: 'Due date', type: 'date'};
const WINDOW: ImportField[] = [
  {name: 'windowStart', heading: 'Window start', type: 'date'},
  {name: 'windowEnd', heading: 'Window end', type: 'date'},
];

/** The fields of each kind of import, in the order of its template's columns. */
export const IMPORT_FIELDS: Record<ImportKind, readonly ImportField[]> = {
  ships: [
    IMO_NUMBER,
    {name: 'name', heading: 'Ship name', type: 'text'},
    {name: 'callSign', heading: 'Call sign', type: 'text'},
    {name: 'flagCode', heading: 'Flag', type: 'flag'},
    {name: 'portOfRegistry', heading: 'Port of registry', type: 'text'},
    {name: 'shipType', heading: 'Ship type', type: 'text'},
    {name: 'grossTonnage', heading: 'Gross tonnage', type: 'integer'},
    {name: 'deadweight', heading: 'Deadweight', type: 'integer'},
    {name: 'buildYear', heading: 'Year built', type: 'integer'},
    {name: 'yard', heading: 'Yard', type: 'text'},
    {name: 'ownerCompanyName', heading: 'Owner', type: 'text'},
    {name: 'managerCompanyName', heading: 'Manager', type: 'text'},
    {name: 'notation', heading: 'Class notation', type: 'text'},
    {name: 'status', heading: 'Class status', type: 'enum', enumValues: CLASS_STATUSES},
    {name: 'statusDate', heading: 'Class status date', type: 'date'},
    {name: 'statusReason', heading: 'Class status reason', type: 'text'},
    {name: 'classEntryDate', heading: 'Class entry date', type: 'date'},
    {name: 'lastSurveyDate', heading: 'Last survey date', type: 'date'},
    {name: 'lastSurveyPort', heading: 'Last survey port', type: 'text'},
  ],
  certificates: [
    IMO_NUMBER,
    {name: 'title', heading: 'Certificate', type: 'text', isRequired: true},
    {name: 'kind', heading: 'Kind', type: 'enum', enumValues: CERTIFICATE_KINDS},
    {name: 'issueDate', heading: 'Issue date', type: 'date'},
    {name: 'expiryDate', heading: 'Expiry date', type: 'date'},
    {name: 'lastEndorsedDate', heading: 'Last endorsed', type: 'date'},
    ...WINDOW,
    {name: 'status', heading: 'Status', type: 'enum', enumValues: CERTIFICATE_STATUSES},
  ],
  'periodical-surveys': [
    IMO_NUMBER,
    {name: 'name', heading: 'Survey', type: 'text', isRequired: true},
    {name: 'lastDate', heading: 'Last done', type: 'date'},
    DUE_DATE,
    ...WINDOW,
    {name: 'continuous', heading: 'Continuous', type: 'boolean'},
    {name: 'cycleKind', heading: 'Cycle', type: 'enum', enumValues: CYCLE_KINDS},
    {name: 'certificateTitle', heading: 'Certificate', type: 'text'},
  ],
  'continuous-items': [
    IMO_NUMBER,
    {name: 'surveyName', heading: 'Survey', type: 'text', isRequired: true},
    {name: 'code', heading: 'Code', type: 'text', isRequired: true},
    {name: 'description', heading: 'Description', type: 'text'},
    {name: 'lastCreditedDate', heading: 'Last credited', type: 'date'},
    DUE_DATE,
  ],
  recommendations: [
    IMO_NUMBER,
    {name: 'number', heading: 'Number', type: 'reference', isRequired: true},
    {name: 'kind', heading: 'Kind', type: 'enum', enumValues: RECOMMENDATION_KINDS},
    {name: 'text', heading: 'Text', type: 'text'},
    {name: 'imposedDate', heading: 'Date imposed', type: 'date'},
    DUE_DATE,
    {name: 'status', heading: 'Status', type: 'enum', enumValues: RECOMMENDATION_STATUSES},
    {name: 'clearedDate', heading: 'Date cleared', type: 'date'},
  ],
};

/** The header row, and an empty row that ends the header's line. */
export function listTemplateRows(kind: ImportKind): string[][] {
  return [IMPORT_FIELDS[kind].map(({heading}) => heading), []];
}

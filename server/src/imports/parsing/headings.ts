import type {ImportField, ImportKind} from '@keelmark/core';

import {normalizeKeyword} from '../rows';

// Headings in use besides a field's name and its template heading, the most specific first.

type HeadingsByField = Record<string, readonly string[]>;

const SHARED_HEADINGS: HeadingsByField = {
  imoNumber: ['IMO', 'IMO no', 'IMO nr', 'Ship IMO', 'Vessel IMO', 'LR/IMO no', 'ID no'],
  dueDate: ['Due', 'Due by', 'Date due', 'Next due', 'Next due date', 'Limit date'],
  windowStart: ['Window from', 'Window opens', 'Range from', 'Range start'],
  windowEnd: ['Window to', 'Window closes', 'Range to', 'Range end'],
};

const HEADINGS: Record<ImportKind, HeadingsByField> = {
  ships: {
    name: ['Vessel name', 'Name of ship', 'Name of vessel', 'Name', 'Ship', 'Vessel'],
    callSign: ['Signal letters'],
    flagCode: ['Flag state', 'Current flag', 'Flag name', 'Last flag'],
    portOfRegistry: ['Registry port', 'Home port'],
    shipType: ['Vessel type', 'Type of ship', 'Type of vessel', 'Type'],
    grossTonnage: ['GT', 'Gross tons'],
    deadweight: ['DWT', 'Deadweight tonnage', 'Summer DWT'],
    buildYear: ['Built', 'Built in', 'Built year', 'Year of build'],
    yard: ['Shipyard', 'Builder', 'Shipbuilder'],
    ownerCompanyName: [
      'Registered owner',
      'Registered owner of the ship',
      'Shipowner',
      'Owner name',
      'Owner company',
    ],
    managerCompanyName: [
      'Ship manager',
      'Technical manager',
      'ISM manager',
      'Manager name',
      'Manager company',
    ],
    notation: ['Class notations'],
    classEntryDate: ['Class entry', 'Entered class', 'In class since', 'Classed since'],
    lastSurveyDate: ['Date of last survey', 'Last survey', 'Last visit date'],
    lastSurveyPort: ['Port of last survey', 'Last survey place', 'Survey port', 'Last visit port'],
  },
  certificates: {
    title: ['Certificate title', 'Certificate name', 'Name of certificate'],
    kind: ['Certificate kind', 'Category', 'Certificate type', 'Type'],
    issueDate: ['Issued', 'Issued on', 'Issued date', 'Date issued', 'Date of issue'],
    expiryDate: [
      'Expiry',
      'Expires',
      'Expires on',
      'Expiration date',
      'Date of expiry',
      'Valid until',
      'Valid to',
    ],
    lastEndorsedDate: ['Last endorsement', 'Endorsed', 'Endorsed on', 'Endorsement date'],
    status: ['Certificate status'],
  },
  'periodical-surveys': {
    name: ['Survey name', 'Name of survey', 'Survey type', 'Type of survey'],
    lastDate: ['Last survey', 'Last survey date', 'Last completed', 'Date done'],
  },
  'continuous-items': {
    surveyName: ['Continuous survey', 'Periodical survey'],
    code: ['Item code', 'Item no', 'Item number'],
    description: ['Item description', 'Item name', 'Item'],
    lastCreditedDate: ['Credited', 'Date credited', 'Last done', 'Last date'],
  },
  recommendations: {
    number: ['Recommendation number', 'Recommendation no', 'Rec no', 'Reference', 'Ref', 'No'],
    kind: ['Category', 'Type'],
    text: ['Description', 'Details', 'Recommendation'],
    imposedDate: ['Imposed', 'Imposed on', 'Issued', 'Issue date', 'Date issued'],
    clearedDate: ['Cleared', 'Cleared on', 'Closed on', 'Date closed'],
  },
};

/** A trailing unit or date format, as in "Built in (y)". "Name (former)" keeps its qualifier. */
const UNIT_SUFFIX = /[([](y|year|m?t|tons|tonnes|gt|dwt|[dmy]+[-./][dmy]+[-./][dmy]+)[)\]]$/i;

/** Returns the indexes of the `cells` that have the most specific of the headings of `field`. */
export function findFieldColumns(
  kind: ImportKind,
  {name, heading}: ImportField,
  cells: readonly string[],
): number[] {
  const keywords = cells.map(cell => normalizeKeyword(cell.replace(UNIT_SUFFIX, '')));
  const match = [heading, ...(HEADINGS[kind][name] ?? SHARED_HEADINGS[name] ?? []), name]
    .map(normalizeKeyword)
    .find(keyword => keywords.includes(keyword));
  return keywords.flatMap((keyword, index) => (keyword === match ? [index] : []));
}

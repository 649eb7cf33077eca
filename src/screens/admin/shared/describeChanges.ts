import {describeFieldValue, isFieldName, type FieldName} from '@i18n/describeFields';
import {i18n} from '@i18n/i18n';

/** Field values around a change. One side is null when the record was created or deleted. */
export interface FieldChanges {
  before: Record<string, unknown> | null;
  after: Record<string, unknown> | null;
}

interface ChangeDescription {
  field: FieldName;
  beforeText: string | null;
  afterText: string | null;
}

/** For each id field, the field that holds the name of the record it refers to. */
const NAME_FIELDS: Partial<Record<FieldName, FieldName>> = {
  certificateId: 'certificateTitle',
  companyId: 'companyName',
  managerCompanyId: 'managerCompanyName',
  ownerCompanyId: 'ownerCompanyName',
  surveyId: 'surveyName',
  userId: 'userEmail',
};

function omitCommonLines(text: string, otherText: string): string {
  const otherLines = new Set(otherText.split('\n'));
  return text
    .split('\n')
    .filter(line => !otherLines.has(line))
    .join('\n');
}

function describeChange(field: FieldName, {before, after}: FieldChanges): ChangeDescription {
  const beforeText = before && describeFieldValue(field, before[field]);
  const afterText = after && describeFieldValue(field, after[field]);
  if (beforeText === null || afterText === null) {
    return {field, beforeText, afterText};
  }
  // Two ids read the same, so a changed link is described in words.
  if (field.endsWith('Id') && beforeText === afterText) {
    return {field, beforeText: null, afterText: i18n.t('admin.relinked')};
  }
  const removedText = omitCommonLines(beforeText, afterText);
  const addedText = omitCommonLines(afterText, beforeText);
  return removedText || addedText
    ? {field, beforeText: removedText || '–', afterText: addedText || '–'}
    : {field, beforeText, afterText};
}

/** Describes each changed field once. Of a checklist or a long text, only changed lines remain. */
export function describeChanges(changes: FieldChanges): ChangeDescription[] {
  const changedFields = Object.keys(changes.after ?? changes.before ?? {}).filter(isFieldName);
  return changedFields
    .filter(field => !changedFields.some(other => other === NAME_FIELDS[field]))
    .map(field => describeChange(field, changes));
}

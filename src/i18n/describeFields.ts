import {calendarDateSchema, checklistSchema, classRecordSchema, getFlagName} from '@keelmark/core';

import {formatDate, formatFileSize, joinFacts} from '@utils/formatting';

import {enums} from './en/enums';
import {fields} from './en/fields';
import {i18n} from './i18n';

export type FieldName = keyof typeof fields;
export type OptionValue = keyof typeof enums.option;

const OPTION_FIELDS: readonly FieldName[] = [
  'answer',
  'category',
  'cycleKind',
  'kind',
  'result',
  'role',
  'status',
];

export function isFieldName(name: string): name is FieldName {
  return Object.hasOwn(fields, name);
}

function isOptionValue(value: string): value is OptionValue {
  return Object.hasOwn(enums.option, value);
}

function describeText(field: FieldName, value: string): string {
  if (field === 'flagCode') {
    return getFlagName(value);
  }
  if (field.endsWith('Id')) {
    return i18n.t('admin.linkedRecord');
  }
  if (OPTION_FIELDS.includes(field) && isOptionValue(value)) {
    return i18n.t(`enums.option.${value}`);
  }
  return calendarDateSchema.safeParse(value).success ? formatDate(value) : value;
}

function describeList(field: FieldName, value: unknown): string {
  if (field === 'statusChanges') {
    const [latest] = classRecordSchema.shape.statusChanges.parse(value);
    return latest ? joinFacts(formatDate(latest.date), latest.reason) : '–';
  }
  return checklistSchema.shape.items
    .parse(value)
    .map(({question, answer, remark}) =>
      joinFacts(question, describeText('answer', answer), remark),
    )
    .join('\n');
}

/** Describes the API value of `field` in the user's terms. */
export function describeFieldValue(field: FieldName, value: unknown): string {
  switch (typeof value) {
    case 'string':
      return describeText(field, value);
    case 'number':
      return field === 'sizeBytes' ? formatFileSize(value) : String(value);
    case 'boolean':
      return i18n.t(value ? 'enums.option.yes' : 'enums.option.no');
    default:
      return Array.isArray(value) ? describeList(field, value) : '–';
  }
}

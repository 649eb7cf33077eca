import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useWatch, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';

import {hasErrorCode} from '@api/requestError';
import type {EditableEntity, EditableRecords} from '@domain/admin/adminApi';
import {useRecordWrites} from '@domain/admin/useCases/useRecordWrites';
import {useLeaveGuard, type LeaveGuard} from '@hooks/useLeaveGuard';
import {useSchemaForm} from '@hooks/useSchemaForm';
import {useStableIds} from '@hooks/useStableIds';
import {UserFacingError} from '@i18n/describeError';
import {isFieldName} from '@i18n/describeFields';
import {i18n} from '@i18n/i18n';
import {showToast} from '@store/toastStore';

import type {FieldChanges} from '../shared/describeChanges';
import {mergeValues, pickChangedValues, pickFormValues} from './formValues';

interface RecordFormOptions<Entity extends EditableEntity, Input> {
  entity: Entity;
  /** The record to edit; undefined to create one. */
  record: EditableRecords[Entity] | undefined;
  schema: z.ZodType<Input, FieldValues>;
  /** Names every field of the form, with its value for a new record. An empty value is null. */
  defaults: {[Field in keyof Input]?: unknown};
  /** Adapts a stored record whose shape differs from that of the form. */
  toValues?: (record: EditableRecords[Entity]) => object;
  /**
   * The path to post a new record to, a function that creates it or, for a record that its first
   * update creates, the blank record on which to base that update.
   */
  create:
    | string
    | ((input: Input & {id: string}) => Promise<EditableRecords[Entity]>)
    | {blankRecord: EditableRecords[Entity]};
  /** Further writes. They must be safe to repeat, because a failure lets the user save again. */
  afterSave?: (record: EditableRecords[Entity]) => Promise<void>;
  /** Receives the record as another editor has saved it. */
  onConflict?: (record: EditableRecords[Entity]) => void;
  /** True when there is unsaved input outside the fields, such as a picked file. */
  hasOtherChanges?: boolean;
  /** Replaces the usual confirmation of a save. */
  savedMessage?: string;
  /** Navigates after a record is created. The default goes back. */
  onCreated?: (record: EditableRecords[Entity]) => void;
}

function describeConflict(conflictingFields: readonly string[]): string {
  const message = i18n.t('admin.conflict.message');
  const labels = conflictingFields.filter(isFieldName).map(field => i18n.t(`fields.${field}`));
  return labels.length === 0
    ? message
    : `${message}\n${i18n.t('admin.conflict.overlap', {fields: labels.join(', ')})}`;
}

export type RecordForm = ReturnType<typeof useRecordForm>;

/** Creates or edits one record, and keeps the user's input through failures and conflicts. */
export function useRecordForm<Entity extends EditableEntity, Input extends FieldValues>(
  options: RecordFormOptions<Entity, Input>,
) {
  type StoredRecord = EditableRecords[Entity];
  const {entity, record, defaults, toValues, create, afterSave, onCreated} = options;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {createRecord, updateRecord, fetchRecord} = useRecordWrites();
  const getStableId = useStableIds();
  /** The stored version that the user's edits are based on. */
  const baseRef = useRef(record);
  /** The input of a failed update, which the server may have applied nonetheless. */
  const unconfirmedInputRef = useRef<Input>(undefined);
  const [conflict, setConflict] = useState<FieldChanges>();

  const getValues = (stored: StoredRecord | undefined): FieldValues =>
    pickFormValues(defaults, stored && (toValues?.(stored) ?? stored));

  /** Adopts another editor's changes, and returns the fields in which `input` overrides them. */
  function mergeConcurrentEdit(base: StoredRecord, latest: StoredRecord, input: Input): string[] {
    const {adoptedValues, conflictingFields} = mergeValues(
      getValues(base),
      input,
      getValues(latest),
    );
    fillValues(adoptedValues as typeof defaults);
    baseRef.current = latest;
    setConflict({before: base, after: pickChangedValues(latest, base)});
    options.onConflict?.(latest);
    return conflictingFields;
  }

  /** An update without changes is sent too, because it verifies that `base` is current. */
  async function saveChanges(base: StoredRecord, input: Input): Promise<StoredRecord> {
    const changes = pickChangedValues(input, getValues(base));
    try {
      return await updateRecord(entity, base.id, {...changes, version: base.version});
    } catch (error) {
      if (!hasErrorCode(error, 'stale_version')) {
        unconfirmedInputRef.current = input;
        throw error;
      }
    }

    const latest = await fetchRecord(entity, base.id);
    const otherChanges = pickChangedValues(
      pickChangedValues(getValues(latest), getValues(base)),
      unconfirmedInputRef.current ?? getValues(base),
    );
    if (Object.keys(otherChanges).length === 0) {
      return saveChanges(latest, input);
    }
    throw new UserFacingError(describeConflict(mergeConcurrentEdit(base, latest, input)));
  }

  async function saveNewRecord(input: Input): Promise<StoredRecord> {
    if (typeof create === 'object') {
      return saveChanges(create.blankRecord, input);
    }
    const identifiedInput = {...input, id: getStableId(entity)};
    const created = await (typeof create === 'string'
      ? createRecord(entity, create, identifiedInput)
      : create(identifiedInput));
    // After a lost response, the retry returns the first attempt's record without later edits.
    const laterEdits = pickChangedValues(input, {...input, ...created});
    return Object.keys(laterEdits).length === 0 ? created : saveChanges(created, input);
  }

  async function submitForm(input: Input): Promise<void> {
    const base = baseRef.current;
    const saved = await (base ? saveChanges(base, input) : saveNewRecord(input));
    baseRef.current = saved;
    await afterSave?.(saved);

    showToast('success', options.savedMessage ?? t('admin.saved'));
    guard.markSaved();
    if (!record && onCreated) {
      onCreated(saved);
    } else {
      navigation.goBack();
    }
  }

  const schemaForm = useSchemaForm<FieldValues, FieldValues>({
    schema: options.schema,
    defaultValues: getValues(record),
    onSubmit: input => submitForm(input as Input),
  });
  const guard: LeaveGuard = useLeaveGuard(schemaForm.isDirty || options.hasOtherChanges === true);

  /** Fills in proposed values, which the user can still change. */
  function fillValues(values: RecordFormOptions<Entity, Input>['defaults']): void {
    for (const [field, value] of Object.entries(values)) {
      schemaForm.form.setValue(field, value, {shouldDirty: true});
      schemaForm.form.clearErrors(field);
    }
  }

  // A value without a label, such as `visitId`, has no input beside which to show its error.
  const unlabelledError = Object.keys(defaults)
    .filter(field => !isFieldName(field))
    .map(field => schemaForm.form.getFieldState(field).error?.message)
    .find(Boolean);

  return {
    ...schemaForm,
    formError: unlabelledError ?? schemaForm.formError,
    hasFieldErrors: schemaForm.hasFieldErrors && !unlabelledError,
    entity,
    recordId: record?.id,
    guard,
    conflict,
    fillValues,
  };
}

/** Subscribes to the current value of a text, date, option or choice field. */
export function useFormValue({control}: Pick<RecordForm, 'control'>, name: string): string | null {
  return useWatch({control, name}) as string | null;
}

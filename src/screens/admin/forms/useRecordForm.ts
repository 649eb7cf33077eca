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
import {showToast} from '@store/toastStore';

import type {FieldChanges} from '../shared/ChangeList';
import {pickChangedValues, pickFormValues} from './formValues';

interface RecordFormOptions<Entity extends EditableEntity, Input> {
  entity: Entity;
  /** The record to edit; undefined to create one. */
  record: EditableRecords[Entity] | undefined;
  schema: z.ZodType<Input, FieldValues>;
  /** Names every field of the form, with its value for a new record. An empty value is null. */
  defaults: {[Field in keyof Input]?: unknown};
  /** Adapts a stored record whose shape differs from that of the form. */
  toValues?: (record: EditableRecords[Entity]) => object;
  /** The path to post a new record to, or a function that creates it. */
  create: string | ((input: Input & {id: string}) => Promise<EditableRecords[Entity]>);
  /** Further writes. They must be safe to repeat, because a failure lets the user save again. */
  afterSave?: (record: EditableRecords[Entity]) => Promise<void>;
  /** Navigates after a record is created. The default goes back. */
  onCreated?: (record: EditableRecords[Entity]) => void;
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
  const [conflict, setConflict] = useState<FieldChanges>();

  const getValues = (stored: StoredRecord | undefined): FieldValues =>
    pickFormValues(defaults, stored && (toValues?.(stored) ?? stored));

  /** Takes another editor's changes into the fields that this user has left alone. */
  async function mergeConcurrentEdit(base: StoredRecord, ownChanges: object): Promise<void> {
    const latest = await fetchRecord(entity, base.id);
    for (const [field, value] of Object.entries(
      pickChangedValues(getValues(latest), getValues(base)),
    )) {
      if (!(field in ownChanges)) {
        schemaForm.form.setValue(field, value);
      }
    }
    baseRef.current = latest;
    setConflict({before: base, after: pickChangedValues(latest, base)});
  }

  async function saveChanges(base: StoredRecord, changes: object): Promise<StoredRecord> {
    if (Object.keys(changes).length === 0) {
      return base;
    }
    try {
      return await updateRecord(entity, base.id, {...changes, version: base.version});
    } catch (error) {
      if (!hasErrorCode(error, 'stale_version')) {
        throw error;
      }
      await mergeConcurrentEdit(base, changes);
      throw new UserFacingError(t('admin.conflict.message'));
    }
  }

  async function saveNewRecord(input: Input): Promise<StoredRecord> {
    const identifiedInput = {...input, id: getStableId(entity)};
    const created = await (typeof create === 'string'
      ? createRecord(entity, create, identifiedInput)
      : create(identifiedInput));
    // After a lost response, the retry returns the first attempt's record without later edits.
    return saveChanges(created, pickChangedValues(input, {...input, ...created}));
  }

  async function submitForm(input: Input): Promise<void> {
    const base = baseRef.current;
    const saved = await (base
      ? saveChanges(base, pickChangedValues(input, getValues(base)))
      : saveNewRecord(input));
    baseRef.current = saved;
    await afterSave?.(saved);

    showToast('success', t('admin.saved'));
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
  const guard: LeaveGuard = useLeaveGuard(schemaForm.isDirty);

  /** Fills in proposed values, which the user can still change. */
  function fillValues(values: RecordFormOptions<Entity, Input>['defaults']): void {
    for (const [field, value] of Object.entries(values)) {
      schemaForm.form.setValue(field, value, {shouldDirty: true});
      schemaForm.form.clearErrors(field);
    }
  }

  return {
    ...schemaForm,
    entity: entity,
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

import {UNSAVED_VERSION, updateClassRecordSchema} from '@keelmark/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useToday} from '@store/clockStore';

import type {ShipFormProps} from '../forms/RecordLoader';
import {useFormValue, useRecordForm} from '../forms/useRecordForm';

export function useClassForm({status: {ship, classRecord}}: ShipFormProps<'class_record'>) {
  const {t} = useTranslation();
  const today = useToday();
  const [storedStatus, setStoredStatus] = useState(classRecord?.status ?? 'in_class');

  const form = useRecordForm({
    entity: 'class_record',
    record: classRecord ? {...classRecord, id: ship.id} : undefined,
    schema: updateClassRecordSchema.refine(
      input => input.status === storedStatus || input.statusReason,
      {path: ['statusReason'], error: t('admin.ship.reasonRequired')},
    ),
    defaults: {
      notation: null,
      status: 'in_class',
      classEntryDate: null,
      statusDate: null,
      statusReason: null,
    },
    // The first update creates the record, whose id is that of its ship.
    create: {
      blankRecord: {
        id: ship.id,
        shipId: ship.id,
        version: UNSAVED_VERSION,
        notation: null,
        status: 'in_class',
        classEntryDate: null,
        statusChanges: [],
      },
    },
    // No status is stored yet, so even the proposed one counts as the user's change.
    toValues: record => (record.version === UNSAVED_VERSION ? {status: null} : record),
    onConflict: ({status}) => setStoredStatus(status),
  });

  return {
    form,
    isStatusChanging: useFormValue(form, 'status') !== storedStatus,
    proposeStatusDate: () => form.fillValues({statusDate: today}),
  };
}

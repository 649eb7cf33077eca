import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {DeleteDialog} from '@components/Dialog/DeleteDialog';
import {LeaveDialog} from '@components/Dialog/LeaveDialog';
import {FormScreen} from '@components/FormScreen/FormScreen';
import {InfoCard} from '@components/InfoCard/InfoCard';
import type {EditableEntity} from '@domain/admin/adminApi';
import {useRecordWrites} from '@domain/admin/useCases/useRecordWrites';
import {useDisclosure} from '@hooks/useDisclosure';
import {useIsOffline} from '@store/connectivityStore';
import {showToast} from '@store/toastStore';

import {ChangeList} from '../shared/ChangeList';
import {describeAction} from '../shared/describeAction';
import type {RecordForm} from './useRecordForm';

interface Deletion {
  label?: string;
  message?: string;
  /** How many screens show the record and must close with it. The default is 1. */
  screenCount?: number;
}

function DeleteButton({
  form,
  id,
  label,
  message,
  screenCount,
}: Deletion & {form: RecordForm; id: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {deleteRecord} = useRecordWrites();
  const dialog = useDisclosure();

  async function deleteAndLeave() {
    await deleteRecord(form.entity, id);
    showToast('success', t('admin.deleted'));
    form.guard.markSaved();
    navigation.dispatch(StackActions.pop(screenCount));
  }

  return (
    <>
      <Button
        variant="danger"
        icon="delete"
        label={label ?? describeAction('delete', form.entity)}
        isDisabled={useIsOffline()}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <DeleteDialog
          title={describeAction('deleteTitle', form.entity)}
          message={message ?? t('admin.deleteMessage')}
          confirmLabel={label}
          onDelete={deleteAndLeave}
          onClose={dialog.close}
        />
      )}
    </>
  );
}

export function getFormTitle(entity: EditableEntity, id: string | undefined): string {
  // A class record's form has no `id`, and whether the record exists is unknown while it loads.
  return describeAction(id || entity === 'class_record' ? 'edit' : 'new', entity);
}

interface RecordFormScreenProps {
  form: RecordForm;
  subtitle?: string;
  submitLabel?: string;
  /** False when the record cannot be deleted. */
  deletion?: Deletion | false;
  footer?: ReactNode;
  children: ReactNode;
}

export function RecordFormScreen({
  form,
  submitLabel,
  deletion = {},
  children,
  ...screenProps
}: RecordFormScreenProps) {
  const {t} = useTranslation();
  const {entity, recordId, conflict} = form;
  return (
    <FormScreen
      {...screenProps}
      tone="green"
      title={getFormTitle(entity, recordId)}
      submitLabel={submitLabel ?? t('common.save')}
      submission={form}
    >
      {conflict && (
        <InfoCard icon="account-edit" title={t('admin.conflict.title')}>
          <ChangeList {...conflict} />
        </InfoCard>
      )}
      <FormProvider {...form.form}>{children}</FormProvider>
      {recordId !== undefined && deletion && (
        <DeleteButton {...deletion} form={form} id={recordId} />
      )}
      <LeaveDialog guard={form.guard} />
    </FormScreen>
  );
}

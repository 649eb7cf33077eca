import {COMPANY_KINDS, createUserSchema, type User} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {useRecordWrites} from '@domain/admin/useCases/useRecordWrites';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {showToast} from '@store/toastStore';

import {useFormValue, useRecordForm} from '../forms/useRecordForm';

export function useUserForm(record: User | undefined) {
  const {t} = useTranslation();
  const {resendInvitation} = useRecordWrites();
  const form = useRecordForm({
    entity: 'user',
    record,
    schema: createUserSchema,
    defaults: {email: null, role: 'owner', companyId: null, flagCode: null, active: true},
    create: '/users',
    savedMessage: record ? undefined : t('admin.users.invitationSent'),
  });
  const email = useFormValue(form, 'email');
  const role = useFormValue(form, 'role');
  const companyId = useFormValue(form, 'companyId');

  return {
    form,
    companyId,
    /** Undefined for a role that belongs to no company. */
    companyKind: COMPANY_KINDS.find(kind => kind === role),
    isEmailChanged: email !== record?.email,
    needsFlag: role === 'flag',
    endsOwnGrants:
      Boolean(record?.companyId) && (role !== record?.role || companyId !== record.companyId),
    invitation: useAsyncAction(async (userId: string) => {
      await resendInvitation(userId);
      showToast('success', t('admin.users.invitationSent'));
    }),
  };
}

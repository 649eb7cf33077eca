import {useTranslation} from 'react-i18next';

import type {LeaveGuard} from '@hooks/useLeaveGuard';

import {Dialog} from './Dialog';

export function LeaveDialog({guard}: {guard: LeaveGuard}) {
  const {t} = useTranslation();
  return (
    guard.isAsking && (
      <Dialog
        icon="content-save-alert"
        title={t('common.leave.title')}
        message={t('common.leave.message')}
        confirm={{variant: 'danger', label: t('common.leave.discard'), onPress: guard.discard}}
        cancelLabel={t('common.leave.stay')}
        onCancel={guard.stay}
      />
    )
  );
}

import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {describeError} from '@i18n/describeError';

import {Notice} from '../Notice/Notice';
import {Dialog} from './Dialog';

interface DeleteDialogProps {
  title: string;
  message: string;
  confirmLabel?: string;
  onDelete: () => Promise<void>;
  onClose: () => void;
}

/** Asks before deleting. It closes on success, and stays open with the reason on failure. */
export function DeleteDialog({title, message, confirmLabel, onDelete, onClose}: DeleteDialogProps) {
  const {t} = useTranslation();
  const {mutate, isPending, error} = useMutation({mutationFn: onDelete, onSuccess: onClose});
  return (
    <Dialog
      icon="delete"
      title={title}
      message={message}
      confirm={{
        variant: 'danger',
        label: confirmLabel ?? t('common.delete'),
        isBusy: isPending,
        onPress: mutate,
      }}
      onCancel={onClose}
    >
      {error && <Notice tone="red" message={describeError(error)} />}
    </Dialog>
  );
}

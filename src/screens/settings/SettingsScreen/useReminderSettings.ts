import type {PreferencesInput} from '@keelmark/core';
import {useMutation} from '@tanstack/react-query';

import {useNotificationPermission} from '@domain/reminders/useCases/useNotificationPermission';
import {useReminderDeadlines} from '@domain/reminders/useCases/useReminderDeadlines';
import {useProfile} from '@domain/session/useCases/useProfile';
import {useSavePreferences} from '@domain/session/useCases/useSavePreferences';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useDisclosure} from '@hooks/useDisclosure';
import {describeError} from '@i18n/describeError';
import {useDevice} from '@infra/device/deviceContext';
import {useIsOffline} from '@store/connectivityStore';
import {showToast} from '@store/toastStore';

export function useReminderSettings() {
  const {notifications} = useDevice();
  const profile = useProfile();
  const savePreferences = useSavePreferences();
  const {isGranted, requestPermission} = useNotificationPermission();
  const deadlines = useReminderDeadlines();
  const permissionDialog = useDisclosure();

  const saving = useMutation({
    async mutationFn(input: PreferencesInput) {
      if (input.remindersOn && !(await requestPermission())) {
        permissionDialog.open();
        return;
      }
      await savePreferences(input);
    },
    onError: error => showToast('error', describeError(error)),
  });
  // The setting follows the account to every device, but works only where permission is granted.
  const isActive = profile.remindersOn && isGranted !== false;

  return {
    preferences: {...profile, remindersOn: isActive, ...(saving.isPending ? saving.variables : {})},
    changePreferences: saving.mutate,
    isOffline: useIsOffline(),
    isBlocked: profile.remindersOn && isGranted === false,
    /** Set when reminders cover only the deadlines up to this date. */
    coverageEnd: isActive && !deadlines.isComplete ? deadlines.data?.at(-1)?.dueDate : undefined,
    daysDialog: useDisclosure(),
    permissionDialog,
    systemSettings: useAsyncAction(() => {
      permissionDialog.close();
      return notifications.openSystemSettings();
    }),
  };
}

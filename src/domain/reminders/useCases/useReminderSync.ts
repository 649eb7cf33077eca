import {COMPANY_ROLES} from '@keelmark/core';
import {useEffect} from 'react';

import {useAccount} from '@infra/account';
import {runInBackground} from '@infra/backgroundTask';
import {useNow, useToday} from '@store/clockStore';

import {useHasRole, useProfile} from '../../session/useCases/useProfile';
import {syncReminders} from '../reminderService';
import {useNotificationPermission} from './useNotificationPermission';
import {useReminderDeadlines} from './useReminderDeadlines';

/** Refreshes reminders on each Fleet load, and when the settings, date or time zone change. */
export function useReminderSync(): void {
  const account = useAccount();
  const {remindersOn, reminderDays} = useProfile();
  const {data, fetchedAt} = useReminderDeadlines();
  const hasDueTable = useHasRole(COMPANY_ROLES);
  const {isGranted} = useNotificationPermission();
  const today = useToday();
  const timeZoneOffset = useNow().getTimezoneOffset();

  useEffect(() => {
    const deadlines = remindersOn ? data : [];
    if (deadlines) {
      runInBackground(syncReminders(account, {deadlines, reminderDays, hasDueTable}));
    }
  }, [
    account,
    remindersOn,
    reminderDays,
    data,
    hasDueTable,
    fetchedAt,
    isGranted,
    today,
    timeZoneOffset,
  ]);
}

import {getDeadlineKey, toCalendarDate, type FleetDeadline} from '@keelmark/core';

import type {Account} from '@infra/account';

import {planReminders, type PlannedReminder} from './reminderPlan';
import {composeReminder} from './reminderText';

const STATE_KEY = ['reminders'];

interface ReminderState {
  notifiedKeys: string[];
  /** What the system was last asked to deliver, by notification id. */
  scheduled: Record<string, {timestamp: number; deadlineKeys: string[]; content: string}>;
}

export interface ReminderRequest {
  /** Empty when reminders are off. */
  deadlines: readonly FleetDeadline[];
  reminderDays: number;
  hasDueTable: boolean;
}

/** Adds the deadlines of the reminders that have fired, and drops those that are past due. */
function listNotifiedKeys({notifiedKeys, scheduled}: ReminderState, now: Date): string[] {
  const firedKeys = Object.values(scheduled)
    .filter(({timestamp}) => timestamp <= now.getTime())
    .flatMap(({deadlineKeys}) => deadlineKeys);
  // A key starts with its due date.
  return [...new Set([...notifiedKeys, ...firedKeys])].filter(key => key >= toCalendarDate(now));
}

/** Changes only what differs, because Android limits how many alarms an app may create. */
async function updateSchedule(
  {device: {notifications}, instanceId}: Account,
  reminders: readonly PlannedReminder[],
  pending: {ids: string[]; entries: ReminderState['scheduled']},
  hasDueTable: boolean,
): Promise<ReminderState['scheduled']> {
  const obsoleteIds = pending.ids.filter(id => !reminders.some(reminder => reminder.id === id));
  if (obsoleteIds.length > 0) {
    await notifications.cancelScheduled(obsoleteIds);
  }

  const scheduled: ReminderState['scheduled'] = {};
  for (const {id, timestamp, deadlines} of reminders) {
    const notification = composeReminder(id, deadlines, hasDueTable);
    // A force stop drops Android's alarms while their ids stay pending, so `instanceId` makes each
    // launch replace them once.
    const content = JSON.stringify({...notification, timestamp, instanceId});
    if (!pending.ids.includes(id) || pending.entries[id]?.content !== content) {
      await notifications.scheduleNotification(notification, timestamp);
    }
    scheduled[id] = {timestamp, content, deadlineKeys: deadlines.map(getDeadlineKey)};
  }
  return scheduled;
}

async function applyReminders(
  account: Account,
  {deadlines, reminderDays, hasDueTable}: ReminderRequest,
): Promise<void> {
  const {storage, device} = account;
  // Without permission nothing would be shown, yet the deadlines would count as notified.
  if (
    account.signal.aborted ||
    (deadlines.length > 0 && !(await device.notifications.hasPermission()))
  ) {
    return;
  }
  const pendingIds = await device.notifications.listScheduledIds();
  const state = (storage.read(STATE_KEY) as ReminderState | undefined) ?? {
    notifiedKeys: [],
    scheduled: {},
  };
  const now = new Date();

  // A reminder that is still pending after its time has been delayed by the system, not delivered.
  const settled = Object.entries(state.scheduled).filter(([id]) => !pendingIds.includes(id));
  const notifiedKeys = listNotifiedKeys({...state, scheduled: Object.fromEntries(settled)}, now);
  const plan = planReminders({deadlines, reminderDays, now, notifiedKeys: new Set(notifiedKeys)});

  const [firstMissed, ...otherMissed] = plan.missed;
  if (firstMissed) {
    const id = `missed-${getDeadlineKey(firstMissed)}`;
    await device.notifications.displayNotification(
      composeReminder(id, [firstMissed, ...otherMissed], hasDueTable),
    );
  }
  const notifiedState = {
    ...state,
    notifiedKeys: [...notifiedKeys, ...plan.missed.map(getDeadlineKey)],
  };
  storage.write(STATE_KEY, notifiedState);

  const scheduled = await updateSchedule(
    account,
    plan.scheduled,
    {ids: pendingIds, entries: state.scheduled},
    hasDueTable,
  );
  storage.write(STATE_KEY, {...notifiedState, scheduled});
}

/** Makes the device's notifications match `request`. Calls run one at a time. */
export function syncReminders(account: Account, request: ReminderRequest): Promise<void> {
  return account.notificationQueue.enqueue(() => applyReminders(account, request));
}

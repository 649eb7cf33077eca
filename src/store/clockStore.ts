import {toCalendarDate, type CalendarDate} from '@keelmark/core';
import {millisecondsInMinute} from 'date-fns/constants';
import {create} from 'zustand';

function readClock() {
  const now = new Date();
  return {
    now,
    today: toCalendarDate(now),
    localMinute: Math.floor(now.getTime() / millisecondsInMinute) - now.getTimezoneOffset(),
  };
}

const useClockStore = create(readClock);

export function updateClock(): void {
  const clock = readClock();
  // Subscribers render again only when the local time has moved on by a minute or more.
  useClockStore.setState(current => (current.localMinute === clock.localMinute ? current : clock));
}

/** The device's local date, from which every due state is computed. */
export function useToday(): CalendarDate {
  return useClockStore(state => state.today);
}

/** The current time, to the minute. */
export function useNow(): Date {
  return useClockStore(state => state.now);
}

import {toCalendarDate, type CalendarDate} from '@keelmark/core';
import {create} from 'zustand';

function readClock() {
  const now = new Date();
  return {now, today: toCalendarDate(now)};
}

const useClockStore = create(readClock);

export function updateClock(): void {
  useClockStore.setState(readClock());
}

/** The device's local date, from which every due state is computed. */
export function useToday(): CalendarDate {
  return useClockStore(state => state.today);
}

/** The current time, to the minute. */
export function useNow(): Date {
  return useClockStore(state => state.now);
}

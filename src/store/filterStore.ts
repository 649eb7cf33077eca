import type {CalendarDate, DueState} from '@keelmark/core';
import {create} from 'zustand';

/** Inclusive bounds on the due date. */
export interface DueDateRange {
  from?: CalendarDate;
  to?: CalendarDate;
}

/** An empty list does not filter. */
export interface DeadlineFilter extends DueDateRange {
  states: DueState[];
  shipIds: string[];
}

export const EMPTY_DEADLINE_FILTER: DeadlineFilter = {states: [], shipIds: []};

interface FilterState {
  fleetState: DueState | null;
  deadlineFilter: DeadlineFilter;
}

export const useFilterStore = create<FilterState>(() => ({
  fleetState: null,
  deadlineFilter: EMPTY_DEADLINE_FILTER,
}));

export function setFilters(filters: Partial<FilterState>): void {
  useFilterStore.setState(filters);
}

export function resetFilters(): void {
  setFilters(useFilterStore.getInitialState());
}

import type {DueState} from '@keelmark/core';
import {create} from 'zustand';

/** An empty list does not filter. */
export interface DeadlineFilter {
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

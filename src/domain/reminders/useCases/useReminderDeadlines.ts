import {COMPANY_ROLES} from '@keelmark/core';

import {useAccount} from '@infra/account';
import {useToday} from '@store/clockStore';

import {createFleetDeadlinesQuery, createUpcomingDeadlinesQuery} from '../../fleet/fleetApi';
import {useFleetDerivedList} from '../../fleet/useCases/useFleetDerivedList';
import {useHasRole, useProfile} from '../../session/useCases/useProfile';

/** The list of the nearest deadlines moves with the date, even when no ship changes. */
const UPCOMING_STALE_TIME_MS = 12 * 60 * 60_000;

/** The deadlines that reminders are planned from. Fetched only while reminders are on. */
export function useReminderDeadlines() {
  const account = useAccount();
  const today = useToday();
  const {remindersOn} = useProfile();
  // Observing the whole due table reads megabytes from storage, so it is done only when needed.
  const query =
    useHasRole(COMPANY_ROLES) && remindersOn
      ? createFleetDeadlinesQuery(account)
      : {...createUpcomingDeadlinesQuery(account, today), staleTime: UPCOMING_STALE_TIME_MS};
  return useFleetDerivedList({...query, enabled: remindersOn});
}

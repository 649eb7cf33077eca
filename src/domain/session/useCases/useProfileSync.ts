import {profileSchema} from '@keelmark/core';
import {useQuery} from '@tanstack/react-query';

import {useAccount} from '@infra/account';
import {queryKeys} from '@infra/queryKeys';

import {useSessionService} from '../sessionService';

/** Keeps the stored profile current. A new role, company or flag wipes the account's data. */
export function useProfileSync() {
  const {api} = useAccount();
  const sessionService = useSessionService();
  return useQuery({
    queryKey: queryKeys.profile(),
    async queryFn({signal}) {
      const profile = await api.request('GET', '/me', profileSchema);
      if (!signal.aborted) {
        sessionService.acceptProfile(profile);
      }
      return profile;
    },
  });
}

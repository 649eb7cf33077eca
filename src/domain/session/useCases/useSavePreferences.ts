import {profileSchema, type PreferencesInput} from '@keelmark/core';

import {useAccount} from '@infra/account';
import {queryKeys} from '@infra/queryKeys';

import {useSessionService} from '../sessionService';

export function useSavePreferences() {
  const {api, queryClient} = useAccount();
  const sessionService = useSessionService();
  return async (input: PreferencesInput) => {
    const profile = await api.request('PATCH', '/me', profileSchema, input);
    // A read that started before this write would bring the old values back.
    await queryClient.cancelQueries({queryKey: queryKeys.profile()});
    sessionService.acceptProfile(profile);
  };
}

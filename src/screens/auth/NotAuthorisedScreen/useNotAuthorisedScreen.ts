import {useSessionService} from '@domain/session/sessionService';
import {useProfile} from '@domain/session/useCases/useProfile';
import {useProfileSync} from '@domain/session/useCases/useProfileSync';
import {useAsyncAction} from '@hooks/useAsyncAction';

export function useNotAuthorisedScreen() {
  const sessionService = useSessionService();
  const {refetch} = useProfileSync();
  return {
    email: useProfile().email,
    roleCheck: useAsyncAction(() => refetch({throwOnError: true})),
    signOut: () => sessionService.signOut(),
  };
}

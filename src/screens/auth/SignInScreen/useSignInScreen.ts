import {signInSchema} from '@keelmark/core';
import {useNavigation} from '@react-navigation/native';

import {useSessionService} from '@domain/session/sessionService';
import {useSchemaForm} from '@hooks/useSchemaForm';
import {useSessionStore} from '@store/sessionStore';

export function useSignInScreen() {
  const navigation = useNavigation();
  const sessionService = useSessionService();
  const expiredProfile = useSessionStore(state => state.profile);
  const {form, ...formState} = useSchemaForm({
    schema: signInSchema,
    defaultValues: {email: expiredProfile?.email ?? '', password: ''},
    onSubmit: input => sessionService.signIn(input),
  });

  return {
    ...formState,
    hasSessionExpired: expiredProfile !== null,
    focusPassword: () => form.setFocus('password'),
    openRequestCode: () => navigation.navigate('RequestCode', {email: form.getValues('email')}),
    openEnterCode: () => navigation.navigate('EnterCode', {email: form.getValues('email')}),
  };
}

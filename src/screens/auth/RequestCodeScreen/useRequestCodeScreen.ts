import {requestCodeSchema} from '@keelmark/core';
import {StackActions, useNavigation} from '@react-navigation/native';

import {useSessionService} from '@domain/session/sessionService';
import {useSchemaForm} from '@hooks/useSchemaForm';

export function useRequestCodeScreen(email = '') {
  const navigation = useNavigation();
  const sessionService = useSessionService();
  return useSchemaForm({
    schema: requestCodeSchema,
    defaultValues: {email},
    async onSubmit(input) {
      await sessionService.requestCode(input);
      navigation.dispatch(
        StackActions.replace('EnterCode', {email: input.email, isCodeSent: true}),
      );
    },
  });
}

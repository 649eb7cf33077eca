import {newPasswordSchema, redeemCodeSchema} from '@keelmark/core';
import {StackActions, useNavigation} from '@react-navigation/native';
import {z} from 'zod';

import {useSessionService} from '@domain/session/sessionService';
import {useSchemaForm} from '@hooks/useSchemaForm';

/** An empty password field signs in with the code alone. */
const formSchema = redeemCodeSchema.extend({
  password: z
    .string()
    .transform(password => password || undefined)
    .pipe(newPasswordSchema.optional()),
});

export function useEnterCodeScreen(email = '') {
  const navigation = useNavigation();
  const sessionService = useSessionService();
  const {form, ...formState} = useSchemaForm({
    schema: formSchema,
    defaultValues: {email, code: '', password: ''},
    onSubmit: input => sessionService.redeemCode(input),
  });
  return {
    ...formState,
    openRequestCode: () =>
      navigation.dispatch(StackActions.replace('RequestCode', {email: form.getValues('email')})),
  };
}

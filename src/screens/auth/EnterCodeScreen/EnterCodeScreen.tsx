import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {FormScreen} from '@components/FormScreen/FormScreen';
import {Notice} from '@components/Notice/Notice';
import {Text} from '@components/Text/Text';
import {FormTextField} from '@components/TextField/FormTextField';
import {EMAIL_INPUT, NEW_PASSWORD_INPUT} from '@components/TextField/inputPresets';
import type {RouteProps} from '@routes/routeTypes';

import {useEnterCodeScreen} from './useEnterCodeScreen';

export function EnterCodeScreen({route}: RouteProps<'EnterCode'>) {
  const {t} = useTranslation();
  const {email = '', isCodeSent} = route.params ?? {};
  const form = useEnterCodeScreen(email);
  return (
    <FormScreen title={t('auth.codeTitle')} submitLabel={t('auth.signIn')} submission={form}>
      {Boolean(isCodeSent) && (
        <Notice tone="green" icon="email-check" message={t('auth.codeSent', {email})} />
      )}
      <Text color="textSecond">{t('auth.codeIntro')}</Text>
      <FormTextField {...EMAIL_INPUT} control={form.control} name="email" label={t('auth.email')} />
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.code')}
        icon="key"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="one-time-code"
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT}
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.optionalPasswordHint')}
        onSubmitEditing={form.submit}
      />
      <Button
        variant="text"
        isCompact
        label={t('auth.sendNewCode')}
        onPress={form.openRequestCode}
      />
    </FormScreen>
  );
}

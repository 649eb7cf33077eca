import {useTranslation} from 'react-i18next';

import {FormScreen} from '@components/FormScreen/FormScreen';
import {Text} from '@components/Text/Text';
import {FormTextField} from '@components/TextField/FormTextField';
import {EMAIL_INPUT} from '@components/TextField/inputPresets';
import type {RouteProps} from '@routes/routeTypes';

import {useRequestCodeScreen} from './useRequestCodeScreen';

export function RequestCodeScreen({route}: RouteProps<'RequestCode'>) {
  const {t} = useTranslation();
  const form = useRequestCodeScreen(route.params?.email);
  return (
    <FormScreen
      title={t('auth.requestCodeTitle')}
      submitLabel={t('auth.sendCode')}
      submission={form}
    >
      <Text color="textSecond">{t('auth.requestCodeIntro')}</Text>
      <FormTextField
        {...EMAIL_INPUT}
        control={form.control}
        name="email"
        label={t('auth.email')}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}

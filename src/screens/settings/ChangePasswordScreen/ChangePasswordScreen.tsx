import {useTranslation} from 'react-i18next';

import {FormScreen} from '@components/FormScreen/FormScreen';
import {Text} from '@components/Text/Text';
import {FormTextField} from '@components/TextField/FormTextField';
import {CURRENT_PASSWORD_INPUT, NEW_PASSWORD_INPUT} from '@components/TextField/inputPresets';

import {useChangePasswordScreen} from './useChangePasswordScreen';

export function ChangePasswordScreen() {
  const {t} = useTranslation();
  const form = useChangePasswordScreen();
  return (
    <FormScreen
      title={t('settings.changePassword')}
      submitLabel={t('common.save')}
      submission={form}
    >
      <Text color="textSecond">{t('settings.changePasswordHint')}</Text>
      <FormTextField
        {...CURRENT_PASSWORD_INPUT}
        control={form.control}
        name="currentPassword"
        label={t('settings.currentPassword')}
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT}
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.newPasswordHint')}
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}

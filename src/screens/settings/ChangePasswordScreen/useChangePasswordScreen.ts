import {changePasswordSchema} from '@keelmark/core';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useChangePassword} from '@domain/session/useCases/useChangePassword';
import {useSchemaForm} from '@hooks/useSchemaForm';
import {showToast} from '@store/toastStore';

export function useChangePasswordScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const changePassword = useChangePassword();
  return useSchemaForm({
    schema: changePasswordSchema,
    defaultValues: {currentPassword: '', newPassword: ''},
    async onSubmit(input) {
      await changePassword(input);
      showToast('success', t('settings.passwordChanged'));
      navigation.goBack();
    },
  });
}

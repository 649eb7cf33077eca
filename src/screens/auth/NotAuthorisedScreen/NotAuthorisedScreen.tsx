import {useTranslation} from 'react-i18next';

import {Box} from '@components/Box/Box';
import {Button} from '@components/Button/Button';
import {EmptyState} from '@components/EmptyState/EmptyState';

import {useNotAuthorisedScreen} from './useNotAuthorisedScreen';

export function NotAuthorisedScreen() {
  const {t} = useTranslation();
  const {email, roleCheck, signOut} = useNotAuthorisedScreen();
  return (
    <Box flex={1} justifyContent="center" backgroundColor="page">
      <EmptyState
        icon="shield-lock"
        title={t('auth.notAuthorised')}
        message={t('auth.notAuthorisedMessage', {email})}
        action={{label: t('auth.signOut'), onPress: signOut}}
      >
        <Button label={t('auth.checkAgain')} isBusy={roleCheck.isRunning} onPress={roleCheck.run} />
      </EmptyState>
    </Box>
  );
}

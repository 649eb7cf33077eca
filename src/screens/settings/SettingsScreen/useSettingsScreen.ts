import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useOfflineStorage} from '@domain/files/useCases/useOfflineStorage';
import {useSessionService} from '@domain/session/sessionService';
import {useProfile} from '@domain/session/useCases/useProfile';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useDisclosure} from '@hooks/useDisclosure';
import {useDevice} from '@infra/device/deviceContext';
import {useToday} from '@store/clockStore';
import {useIsOffline} from '@store/connectivityStore';
import {showToast} from '@store/toastStore';

export function useSettingsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sessionService = useSessionService();
  const offlineStorage = useOfflineStorage();
  const clearDialog = useDisclosure();

  return {
    profile: useProfile(),
    appInfo: useDevice().appInfo,
    today: useToday(),
    isOffline: useIsOffline(),
    offlineStorage,
    clearDialog,
    clearing: useAsyncAction(async () => {
      clearDialog.close();
      await offlineStorage.clear();
      showToast('success', t('settings.offlineCleared'));
    }),
    signOutDialog: useDisclosure(),
    signOut: () => sessionService.signOut(),
    openChangePassword: () => navigation.navigate('ChangePassword'),
  };
}

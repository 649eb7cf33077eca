import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {usePublishPreview} from '@domain/admin/useCases/usePublishPreview';
import {useRecordWrites} from '@domain/admin/useCases/useRecordWrites';
import {useShipStatus} from '@domain/ship/useCases/useShipSection';
import type {AdminRoutes} from '@routes/routeTypes';
import {showToast} from '@store/toastStore';

export function usePublishVisitScreen({shipId, visitId}: AdminRoutes['PublishVisit']) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {publishVisit} = useRecordWrites();
  const resource = usePublishPreview(visitId);

  const publishing = useMutation({
    mutationFn: (fingerprint: string) => publishVisit(visitId, fingerprint),
    onSuccess() {
      showToast('success', t('admin.publish.done'));
      navigation.goBack();
    },
    // The server refuses a preview that is out of date, so the current one is shown.
    onError: () => resource.refresh(),
  });

  return {resource, publishing, shipName: useShipStatus(shipId).data?.ship.name};
}

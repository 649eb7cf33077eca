import {getDueState} from '@keelmark/core';
import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {usePublishPreview} from '@domain/admin/useCases/usePublishPreview';
import {useRecordWrites} from '@domain/admin/useCases/useRecordWrites';
import {useShipStatus} from '@domain/ship/useCases/useShipSection';
import type {AdminRoutes} from '@routes/routeTypes';
import {useToday} from '@store/clockStore';
import {showToast} from '@store/toastStore';

export function usePublishVisitScreen({shipId, visitId}: AdminRoutes['PublishVisit']) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {publishVisit} = useRecordWrites();
  const resource = usePublishPreview(visitId);
  const today = useToday();
  const remainingDeadlines = (resource.data?.deadlines ?? []).filter(
    deadline => getDueState(deadline, today) !== 'ok',
  );

  const publishing = useMutation({
    mutationFn: (fingerprint: string) => publishVisit(visitId, fingerprint),
    onSuccess() {
      showToast('success', t('admin.publish.done'));
      navigation.goBack();
    },
    // The server refuses a preview that is out of date, so the current one is shown.
    onError: () => resource.refresh(),
  });

  return {
    resource,
    publishing,
    remainingDeadlines,
    shipName: useShipStatus(shipId).data?.ship.name,
  };
}

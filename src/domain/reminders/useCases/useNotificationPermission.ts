import {useQuery} from '@tanstack/react-query';

import {useDevice} from '@infra/device/deviceContext';
import {queryKeys} from '@infra/queryKeys';

/** Read again on each return to the foreground, because it can change in the system settings. */
export function useNotificationPermission() {
  const {notifications} = useDevice();
  const {data: isGranted, refetch} = useQuery({
    queryKey: queryKeys.notificationPermission(),
    queryFn: () => notifications.hasPermission(),
    staleTime: 0,
  });

  async function requestPermission(): Promise<boolean> {
    const wasGranted = await notifications.requestPermission();
    await refetch();
    return wasGranted;
  }

  return {isGranted, requestPermission};
}

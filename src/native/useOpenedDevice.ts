import {useEffect, useState} from 'react';
import {Alert} from 'react-native';

import {i18n} from '@i18n/i18n';
import type {Device} from '@infra/device/device';

const AUTOMATIC_RETRY_COUNT = 3;
const RETRY_DELAY_MS = 300;

function promptForRetry(onRetry: () => void) {
  Alert.alert(i18n.t('common.storageFailure.title'), i18n.t('common.storageFailure.message'), [
    {text: i18n.t('common.retry'), onPress: onRetry},
  ]);
}

/**
 * Returns null until `openDevice` resolves. Keychain errors are usually transient, so a rejection
 * is retried automatically at first, and then at the user's request.
 */
export function useOpenedDevice(openDevice: () => Promise<Device>): Device | null {
  const [device, setDevice] = useState<Device | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const startRetry = () => setRetryCount(retryCount + 1);
    openDevice().then(setDevice, (error: unknown) => {
      console.warn(`Failed to open the device: retryCount=${retryCount}`, error);
      if (retryCount < AUTOMATIC_RETRY_COUNT) {
        setTimeout(startRetry, RETRY_DELAY_MS);
      } else {
        promptForRetry(startRetry);
      }
    });
  }, [openDevice, retryCount]);

  return device;
}

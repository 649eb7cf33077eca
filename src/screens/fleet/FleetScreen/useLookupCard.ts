import {parseImoNumber} from '@keelmark/core';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {hasErrorCode} from '@api/requestError';
import {useShipLookup} from '@domain/ship/useCases/useShipLookup';
import {describeError} from '@i18n/describeError';
import {useIsOffline} from '@store/connectivityStore';

export function useLookupCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const lookup = useShipLookup();
  const isOffline = useIsOffline();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function openShip(shipId: string) {
    setText('');
    navigation.navigate('Ship', {shipId, screen: 'Overview'});
  }

  /** With no connection, a ship that was looked up earlier still opens from the device. */
  function openStoredShip(imoNumber: string) {
    const shipId = lookup.findStoredShipId(imoNumber);
    if (shipId) {
      openShip(shipId);
    } else {
      setError(t('common.needsConnection'));
    }
  }

  function handleFailure(failure: Error, imoNumber: string) {
    if (hasErrorCode(failure, 'offline')) {
      openStoredShip(imoNumber);
    } else {
      setError(
        hasErrorCode(failure, 'not_found') ? t('fleet.lookup.notFound') : describeError(failure),
      );
    }
  }

  function submit() {
    const imoNumber = parseImoNumber(text);
    setError(imoNumber === null ? t('fleet.lookup.invalid') : undefined);
    if (imoNumber === null || lookup.isPending) {
      return;
    }
    if (isOffline) {
      openStoredShip(imoNumber);
    } else {
      lookup.mutate(imoNumber, {onSuccess: openShip, onError: handleFailure});
    }
  }

  function changeText(value: string) {
    setText(value);
    setError(undefined);
  }

  return {text, changeText, error, submit, isPending: lookup.isPending};
}

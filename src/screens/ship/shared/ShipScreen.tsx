import {listStatusAlerts} from '@keelmark/core';
import {useRoute} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '@components/Notice/Notice';
import {getVisibleData} from '@components/Resource/ResourcePlaceholder';
import {Screen, type ScreenProps} from '@components/Screen/Screen';
import {useShipPrefetch} from '@domain/ship/useCases/useShipPrefetch';
import {useShipStatus} from '@domain/ship/useCases/useShipSection';
import {useToday} from '@store/clockStore';
import {joinFacts} from '@utils/formatting';

import {useShipNavigation} from './useShipNavigation';

/** The frame of every screen within a ship: it names the ship and shows its alerts. */
export function ShipScreen({shipId, children, ...screenProps}: ScreenProps & {shipId: string}) {
  const {t} = useTranslation();
  const today = useToday();
  const status = getVisibleData(useShipStatus(shipId));
  useShipPrefetch(shipId);
  const {openTab} = useShipNavigation(shipId);
  const alertAction =
    useRoute().name === 'SurveyStatus'
      ? undefined
      : {label: t('ship.viewAlerts'), onPress: () => openTab('SurveyStatus')};

  const alerts = useMemo(() => (status ? listStatusAlerts(status, today) : []), [status, today]);

  return (
    <Screen subtitle={status?.ship.name} {...screenProps}>
      {alerts.length > 0 && (
        <Notice
          isStrip
          tone="red"
          action={alertAction}
          message={t('ship.alerts', {
            alerts: joinFacts(...alerts.map(alert => t(`enums.alert.${alert}`))),
          })}
        />
      )}
      {children}
    </Screen>
  );
}

import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Notice} from '@components/Notice/Notice';
import {Screen, type ScreenProps} from '@components/Screen/Screen';
import {useShipPrefetch} from '@domain/ship/useCases/useShipPrefetch';
import {joinFacts} from '@utils/formatting';

import {useShipHeader} from './useShipHeader';
import {useShipNavigation} from './useShipNavigation';

/** The frame of every screen within a ship: it names the ship and shows its alerts. */
export function ShipScreen({shipId, children, ...screenProps}: ScreenProps & {shipId: string}) {
  const {t} = useTranslation();
  const {name, alerts} = useShipHeader(shipId);
  useShipPrefetch(shipId);
  const {openTab} = useShipNavigation(shipId);
  const alertAction =
    useRoute().name === 'SurveyStatus'
      ? undefined
      : {label: t('ship.viewAlerts'), onPress: () => openTab('SurveyStatus')};

  return (
    <Screen subtitle={name} {...screenProps}>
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

import {useTranslation} from 'react-i18next';

import {ResourceView} from '@components/Resource/ResourceView';
import type {RouteProps} from '@routes/routeTypes';

import {EndorsementSheet} from '../shared/EndorsementSheet';
import {ShipScreen} from '../shared/ShipScreen';
import {useVisitScreen} from './useVisitScreen';

/** The endorsement sheet of any visit in the ship's history. */
export function VisitScreen({route}: RouteProps<'Visit'>) {
  const {t} = useTranslation();
  const {shipId, visitId} = route.params;
  const resource = useVisitScreen(shipId, visitId);
  return (
    <ShipScreen shipId={shipId} title={t('ship.tabs.Endorsement')} resource={resource}>
      <ResourceView resource={resource}>{visit => <EndorsementSheet visit={visit} />}</ResourceView>
    </ShipScreen>
  );
}

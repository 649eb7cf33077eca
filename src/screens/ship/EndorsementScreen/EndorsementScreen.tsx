import {useTranslation} from 'react-i18next';

import {EmptyState} from '@components/EmptyState/EmptyState';
import {ResourceView} from '@components/Resource/ResourceView';
import type {ShipTabProps} from '@routes/routeTypes';

import {EndorsementSheet} from '../shared/EndorsementSheet';
import {ShipScreen} from '../shared/ShipScreen';
import {useEndorsementScreen} from './useEndorsementScreen';

/** The endorsement sheet of the latest published visit. */
export function EndorsementScreen({shipId}: ShipTabProps) {
  const {t} = useTranslation();
  const resource = useEndorsementScreen(shipId);
  return (
    <ShipScreen shipId={shipId} title={t('ship.tabs.Endorsement')} resource={resource}>
      <ResourceView resource={resource}>
        {visit =>
          visit ? (
            <EndorsementSheet visit={visit} />
          ) : (
            <EmptyState
              icon="stamper"
              title={t('ship.status.noSurvey')}
              message={t('ship.endorsement.emptyHint')}
            />
          )
        }
      </ResourceView>
    </ShipScreen>
  );
}

import {useTranslation} from 'react-i18next';

import {ResourceView} from '@components/Resource/ResourceView';
import {StateBadge} from '@components/StateBadge/StateBadge';
import {useHasRole} from '@domain/session/useCases/useProfile';
import type {ShipTabProps} from '@routes/routeTypes';
import {joinFacts} from '@utils/formatting';

import {ClassCard} from '../shared/ClassCard';
import {HeroCard} from '../shared/HeroCard';
import {ShipScreen} from '../shared/ShipScreen';
import {useShipNavigation} from '../shared/useShipNavigation';
import {FirstDeadlineRow} from './FirstDeadlineRow';
import {GeneralData} from './GeneralData';
import {SaveShipCard} from './SaveShipCard';
import {SectionTiles} from './SectionTiles';
import {useOverviewScreen} from './useOverviewScreen';

export function OverviewScreen({shipId}: ShipTabProps) {
  const {t} = useTranslation();
  const resource = useOverviewScreen(shipId);
  const {openConsole} = useShipNavigation(shipId);
  const isStaff = useHasRole(['staff']);
  return (
    <ShipScreen
      shipId={shipId}
      title={t('ship.openOverview')}
      actions={
        isStaff ? [{icon: 'pencil', label: t('admin.ship.manage'), onPress: openConsole}] : []
      }
      resource={resource}
    >
      <ResourceView resource={resource}>
        {({status, state, firstDeadline}) => (
          <>
            <HeroCard
              icon="ferry"
              title={status.ship.name}
              subtitle={joinFacts(
                t('fleet.imoNumber', {imoNumber: status.ship.imoNumber}),
                status.ship.shipType,
              )}
              badges={
                <>
                  <StateBadge state={status.classRecord?.status ?? 'no_class'} />
                  <StateBadge state={state ?? 'no_due_dates'} />
                </>
              }
            >
              <GeneralData ship={status.ship} />
            </HeroCard>
            {firstDeadline && <FirstDeadlineRow shipId={shipId} deadline={firstDeadline} />}
            <SaveShipCard status={status} />
            <ClassCard classRecord={status.classRecord} />
            <SectionTiles status={status} />
          </>
        )}
      </ResourceView>
    </ShipScreen>
  );
}

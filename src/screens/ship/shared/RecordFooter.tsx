import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {InfoCard} from '@components/InfoCard/InfoCard';
import {ListRow} from '@components/ListRow/ListRow';
import {RowGroup} from '@components/ListRow/RowGroup';
import {StateBadge} from '@components/StateBadge/StateBadge';
import {useShipList} from '@domain/ship/useCases/useShipSection';
import {formatDate, joinFacts} from '@utils/formatting';

import {useShipNavigation} from './useShipNavigation';

interface RecordFooterProps {
  shipId: string;
  targetField: 'certificateId' | 'surveyId' | 'recommendationId';
  targetId: string;
}

/** Closes a record's screen with the operations that refer to it and the way to its ship. */
export function RecordFooter({shipId, targetField, targetId}: RecordFooterProps) {
  const {t} = useTranslation();
  const {openVisit, openTab} = useShipNavigation(shipId);
  const visits = useShipList(shipId, 'surveys').data ?? [];
  const rows = visits.flatMap(visit =>
    visit.operations
      .filter(operation => operation[targetField] === targetId)
      .map(({id, description, result}) => (
        <ListRow
          key={id}
          title={description}
          subtitle={joinFacts(formatDate(visit.date), visit.port)}
          footer={<StateBadge state={visit.published ? result : 'draft'} />}
          onPress={() => openVisit(visit.id)}
        />
      )),
  );

  return (
    <>
      {rows.length > 0 && (
        <InfoCard icon="history" title={t('ship.surveys.operations')}>
          <RowGroup>{rows}</RowGroup>
        </InfoCard>
      )}
      <Button
        variant="text"
        icon="ferry"
        label={t('ship.openOverview')}
        onPress={() => openTab('Overview')}
      />
    </>
  );
}

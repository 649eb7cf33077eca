import {getFlagName, isInspectionExpired, type CalendarDate, type FleetShip} from '@keelmark/core';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {Box} from '@components/Box/Box';
import {Card} from '@components/Card/Card';
import {Divider} from '@components/Divider/Divider';
import {Fact} from '@components/Fact/Fact';
import {IconTile} from '@components/IconTile/IconTile';
import {Pill} from '@components/Pill/Pill';
import {Row} from '@components/Row/Row';
import {StateBadge} from '@components/StateBadge/StateBadge';
import {Text} from '@components/Text/Text';
import {describeDaysLeft} from '@i18n/describeDeadline';
import {useNow} from '@store/clockStore';
import {joinFacts} from '@utils/formatting';

import {hasProblem, type FleetRow} from './fleetRows';

interface ShipCardProps {
  row: FleetRow;
  today: CalendarDate;
  onOpen: (ship: FleetShip) => void;
}

export const ShipCard = memo(function ShipCard({row, today, onOpen}: ShipCardProps) {
  const {t} = useTranslation();
  const {ship, state, alerts} = row;
  const {imoNumber, flagCode, earliestDueDate, openRecommendationCount, inspection} = ship;
  const needsLookup = isInspectionExpired(ship, useNow());

  return (
    <Card padding="lg" onPress={() => onOpen(ship)} testID="ship-card">
      <Row gap="md" alignItems="flex-start">
        <IconTile icon="ferry" size={52} tone={hasProblem(row) ? 'red' : 'blue'} />
        <Box flex={1}>
          <Text variant="strong">{ship.name}</Text>
          <Text variant="small">{joinFacts(t('fleet.imoNumber', {imoNumber}), ship.shipType)}</Text>
          <Row flexWrap="wrap" rowGap="xxs" marginTop="xs">
            {needsLookup ? (
              <Pill tone="blue" label={t('fleet.lookup.again')} />
            ) : (
              <StateBadge state={state ?? 'no_due_dates'} />
            )}
            {!needsLookup && earliestDueDate !== null && (
              <Text variant="smallMedium">{describeDaysLeft(earliestDueDate, today)}</Text>
            )}
          </Row>
        </Box>
      </Row>
      {alerts.length > 0 && (
        <Box gap="xxs" padding="xs" borderRadius="pill" backgroundColor="redTint">
          {alerts.map(alert => (
            <Fact key={alert} icon="alert-octagon" color="red" text={t(`enums.alert.${alert}`)} />
          ))}
        </Box>
      )}
      <Divider />
      <Row flexWrap="wrap" columnGap="md" rowGap="xxs">
        <Fact icon="flag" text={flagCode ? getFlagName(flagCode) : t('fleet.noFlag')} />
        {!needsLookup && (
          <Fact icon="anchor" text={t(`enums.state.${ship.classStatus ?? 'no_class'}`)} />
        )}
        {openRecommendationCount > 0 && (
          <Fact
            icon="clipboard-alert"
            color="amber"
            text={t('ship.overview.openCount', {count: openRecommendationCount})}
          />
        )}
        {inspection && (
          <Fact
            icon="history"
            text={t('fleet.lookup.lookedUpAt', {lookedUpAt: inspection.lookedUpAt})}
          />
        )}
      </Row>
    </Card>
  );
});

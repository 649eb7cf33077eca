import type {DueState} from '@keelmark/core';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {Row} from '@components/Row/Row';
import {StateShape} from '@components/StateBadge/StateBadge';
import {STATE_STYLES} from '@components/StateBadge/stateStyles';
import {Text} from '@components/Text/Text';
import {Touchable} from '@components/Touchable/Touchable';
import {CARD_SHADOW} from '@theme/theme';
import {formatNumber} from '@utils/formatting';

import type {FleetRow} from './fleetRows';

const TILE_STATES = ['overdue', 'in_window', 'due_soon'] as const;

interface StateTilesProps {
  rows: readonly FleetRow[];
  selectedState: DueState | null;
  onToggle: (state: DueState) => void;
}

/** Counts ships by their worst state. Each tile filters the list. */
export const StateTiles = memo(function StateTiles({
  rows,
  selectedState,
  onToggle,
}: StateTilesProps) {
  const {t} = useTranslation();
  return (
    <Row gap="sm" alignItems="stretch" flexWrap="wrap">
      {TILE_STATES.map(state => {
        const {tone} = STATE_STYLES[state];
        const isSelected = state === selectedState;
        const color = isSelected ? 'card' : tone;
        const count = rows.filter(row => row.state === state).length;
        return (
          <Touchable
            key={state}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${t(`enums.state.${state}`)}: ${t('fleet.shipCount', {count})}`}
            onPress={() => onToggle(state)}
            flexGrow={1}
            minWidth="28%"
            padding="sm"
            borderRadius="card"
            backgroundColor={isSelected ? tone : 'card'}
            style={CARD_SHADOW}
          >
            <Row justifyContent="space-between">
              <Text variant="title" color={color}>
                {formatNumber(count)}
              </Text>
              <StateShape state={state} size={16} color={color} />
            </Row>
            <Text variant="smallMedium" color={isSelected ? 'card' : 'textSecond'}>
              {t(`enums.state.${state}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
});

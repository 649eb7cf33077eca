import {Box} from '@components/Box/Box';
import {IconTile} from '@components/IconTile/IconTile';
import {ListRow} from '@components/ListRow/ListRow';
import {Row} from '@components/Row/Row';
import {StateBadge} from '@components/StateBadge/StateBadge';
import {STATE_STYLES} from '@components/StateBadge/stateStyles';
import {formatDate, joinFacts} from '@utils/formatting';

import {useShipNavigation} from '../shared/useShipNavigation';
import type {HistoryEvent} from './useHistoryScreen';

export function HistoryRow({
  shipId,
  event,
  isLast,
}: {
  shipId: string;
  event: HistoryEvent;
  isLast: boolean;
}) {
  const {openVisit} = useShipNavigation(shipId);
  const {date, title, detail, state, icon, visitId} = event;
  return (
    <Row gap="sm" alignItems="stretch">
      <Box alignItems="center">
        <IconTile icon={icon} tone={STATE_STYLES[state].tone} size={32} radius="round" />
        {!isLast && <Box flex={1} width={2} backgroundColor="hairline" />}
      </Box>
      <Box flex={1} paddingBottom="md">
        <ListRow
          title={title}
          subtitle={joinFacts(formatDate(date), detail)}
          footer={visitId !== null && state !== 'completed' && <StateBadge state={state} />}
          onPress={visitId ? () => openVisit(visitId) : undefined}
        />
      </Box>
    </Row>
  );
}

import {isCurrentCertificate, listDeadlines, type ShipStatus} from '@keelmark/core';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {Card} from '@components/Card/Card';
import {IconTile} from '@components/IconTile/IconTile';
import {Row} from '@components/Row/Row';
import {Text} from '@components/Text/Text';
import {isOpenItem, isReport} from '@domain/ship/shipSections';
import {useShipList} from '@domain/ship/useCases/useShipSection';
import {selectResource, type ResourceState} from '@infra/resourceState';
import {formatDate} from '@utils/formatting';

import {SHIP_TAB_ICONS, useShipTabNames, type ShipTabName} from '../shared/shipTabs';
import {useShipNavigation} from '../shared/useShipNavigation';

const MIN_TILE_WIDTH = 150;

function useTileCaptions(status: ShipStatus): Record<Exclude<ShipTabName, 'Overview'>, string> {
  const {t} = useTranslation();
  const {ship, lastVisit, certificates, periodicalSurveys, recommendations} = status;

  function describeCount({data, failure}: ResourceState<readonly unknown[]>): string {
    if (data) {
      return t('ship.overview.count', {count: data.length});
    }
    return failure ? t(`common.failure.${failure}.title`) : t('common.loading');
  }

  return {
    SurveyStatus: t('ship.overview.surveyCount', {count: periodicalSurveys.length}),
    Certificates: t('ship.overview.currentCount', {
      count: certificates.filter(isCurrentCertificate).length,
    }),
    Schedule: t('ship.overview.deadlineCount', {count: listDeadlines(status).length}),
    Recommendations: t('ship.overview.openCount', {
      count: recommendations.filter(isOpenItem).length,
    }),
    Endorsement: lastVisit ? formatDate(lastVisit.date) : t('ship.overview.count', {count: 0}),
    Attachments: describeCount(useShipList(ship.id, 'attachments')),
    History: describeCount(useShipList(ship.id, 'surveys')),
    Checklists: describeCount(useShipList(ship.id, 'checklists')),
    Reports: describeCount(
      selectResource(useShipList(ship.id, 'documents'), documents => documents.filter(isReport)),
    ),
  };
}

export function SectionTiles({status}: {status: ShipStatus}) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {openTab} = useShipNavigation(status.ship.id);
  const captions = useTileCaptions(status);
  const names = useShipTabNames().filter(name => name !== 'Overview');

  return (
    <Row flexWrap="wrap" alignItems="stretch" gap="sm">
      {names.map(name => (
        <Card
          key={name}
          flexGrow={1}
          flexBasis={MIN_TILE_WIDTH * fontScale}
          padding="sm"
          gap="xs"
          onPress={() => openTab(name)}
        >
          <Row>
            <IconTile icon={SHIP_TAB_ICONS[name]} size={32} radius="pill" />
            <Text variant="small" flex={1} textAlign="right">
              {captions[name]}
            </Text>
          </Row>
          <Text variant="bodyMedium" fontSize={13}>
            {t(`ship.tabs.${name}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

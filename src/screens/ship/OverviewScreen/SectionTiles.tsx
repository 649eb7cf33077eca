import {
  isCurrentCertificate,
  isOpenRecommendation,
  listDeadlines,
  type ShipStatus,
} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {describeAbsence} from '@components/Resource/ResourcePlaceholder';
import {Tile, TileGrid} from '@components/Tile/Tile';
import {isOpenItem, isReport} from '@domain/ship/shipSections';
import {useShipList} from '@domain/ship/useCases/useShipSection';
import {selectResource, type ResourceState} from '@infra/resourceState';
import {formatDate} from '@utils/formatting';

import {SHIP_TAB_ICONS, useShipTabNames, type ShipTabName} from '../shared/shipTabs';
import {useShipNavigation} from '../shared/useShipNavigation';

function useTileCaptions(status: ShipStatus): Record<Exclude<ShipTabName, 'Overview'>, string> {
  const {t} = useTranslation();
  const {ship, lastVisit, certificates, periodicalSurveys, recommendations} = status;
  const recommendationCount = recommendations.filter(isOpenRecommendation).length;
  const memorandumCount = recommendations.filter(isOpenItem).length - recommendationCount;

  function describeCount(
    unit: 'file' | 'visit' | 'checklist' | 'report',
    list: ResourceState<readonly unknown[]>,
  ): string {
    return list.data
      ? t(`ship.overview.${unit}Count`, {count: list.data.length})
      : describeAbsence(list);
  }

  return {
    SurveyStatus: t('ship.overview.surveyCount', {count: periodicalSurveys.length}),
    Certificates: t('ship.overview.currentCount', {
      count: certificates.filter(isCurrentCertificate).length,
    }),
    Schedule: t('ship.overview.deadlineCount', {count: listDeadlines(status).length}),
    Recommendations:
      recommendationCount === 0 && memorandumCount > 0
        ? t('ship.overview.memorandumCount', {count: memorandumCount})
        : t('ship.overview.openCount', {count: recommendationCount}),
    Endorsement: lastVisit ? formatDate(lastVisit.date) : t('ship.overview.count', {count: 0}),
    Attachments: describeCount('file', useShipList(ship.id, 'attachments')),
    History: describeCount('visit', useShipList(ship.id, 'surveys')),
    Checklists: describeCount('checklist', useShipList(ship.id, 'checklists')),
    Reports: describeCount(
      'report',
      selectResource(useShipList(ship.id, 'documents'), documents => documents.filter(isReport)),
    ),
  };
}

export function SectionTiles({status}: {status: ShipStatus}) {
  const {t} = useTranslation();
  const {openTab} = useShipNavigation(status.ship.id);
  const captions = useTileCaptions(status);
  const names = useShipTabNames().filter(name => name !== 'Overview');

  return (
    <TileGrid>
      {names.map(name => (
        <Tile
          key={name}
          icon={SHIP_TAB_ICONS[name]}
          title={t(`ship.tabs.${name}`)}
          caption={captions[name]}
          onPress={() => openTab(name)}
        />
      ))}
    </TileGrid>
  );
}

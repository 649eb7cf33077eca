import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {InfoCard} from '@components/InfoCard/InfoCard';
import {ListRow} from '@components/ListRow/ListRow';
import {RowGroup} from '@components/ListRow/RowGroup';
import {Notice} from '@components/Notice/Notice';
import {RecommendationBadges} from '@components/RecommendationCard/RecommendationCard';
import {ResourceView} from '@components/Resource/ResourceView';
import {Row} from '@components/Row/Row';
import {StateBadge} from '@components/StateBadge/StateBadge';
import {Text} from '@components/Text/Text';
import type {ShipTabProps} from '@routes/routeTypes';
import {joinFacts} from '@utils/formatting';

import {ClassCard} from '../shared/ClassCard';
import {ContinuousItemsRow} from '../shared/ContinuousItemsRow';
import {ShipScreen} from '../shared/ShipScreen';
import {SurveyRow} from '../shared/SurveyRow';
import {useShipNavigation} from '../shared/useShipNavigation';
import {useSurveyStatusScreen} from './useSurveyStatusScreen';

export function SurveyStatusScreen({shipId}: ShipTabProps) {
  const {t} = useTranslation();
  const resource = useSurveyStatusScreen(shipId);
  const {openTab, openCertificate, openRecommendation, openStatusReport} =
    useShipNavigation(shipId);

  return (
    <ShipScreen shipId={shipId} title={t('ship.tabs.SurveyStatus')} resource={resource}>
      <ResourceView resource={resource}>
        {({lastVisit, certificateCounts, continuousSurveys, openItems, ...status}) => (
          <>
            <Notice
              tone={lastVisit ? 'blue' : 'grey'}
              icon="calendar-check"
              message={
                lastVisit
                  ? t('ship.status.asOf', {date: lastVisit.date, port: lastVisit.port})
                  : t('ship.status.noSurvey')
              }
            />
            <Button
              variant="outline"
              isCompact
              icon="file-pdf-box"
              label={t('planning.report.action')}
              onPress={openStatusReport}
            />
            <ClassCard classRecord={status.classRecord} />
            <InfoCard icon="certificate" title={t('ship.tabs.Certificates')}>
              <RowGroup emptyMessage={t('ship.certificates.empty')}>
                {certificateCounts.map(({state, count}) => (
                  <Row key={state} justifyContent="space-between" accessible>
                    <StateBadge state={state} />
                    <Text variant="strong">{count}</Text>
                  </Row>
                ))}
                {status.invalidCertificates.map(({id, title, validity}) => (
                  <ListRow
                    key={id}
                    icon="alert-octagon"
                    tone="red"
                    title={title}
                    subtitle={t(`files.validity.${validity}`)}
                    onPress={() => openCertificate(id)}
                  />
                ))}
                {certificateCounts.length > 0 && (
                  <ListRow
                    title={t('ship.status.allCertificates')}
                    onPress={() => openTab('Certificates')}
                  />
                )}
              </RowGroup>
            </InfoCard>
            <InfoCard icon="clipboard-alert" title={t('ship.status.openItems')}>
              <RowGroup emptyMessage={t('ship.status.noOpenItems')}>
                {openItems.map(item => (
                  <ListRow
                    key={item.id}
                    title={`${item.number}: ${item.text}`}
                    subtitle={joinFacts(
                      t(`enums.option.${item.kind}`),
                      item.dueDate && t('ship.due', {date: item.dueDate}),
                    )}
                    footer={<RecommendationBadges recommendation={item} />}
                    onPress={() => openRecommendation(item.id)}
                  />
                ))}
              </RowGroup>
            </InfoCard>
            <InfoCard icon="clipboard-pulse" title={t('ship.status.periodicalSurveys')}>
              <RowGroup emptyMessage={t('ship.status.noPeriodicalSurveys')}>
                {status.periodicalSurveys.map(survey => (
                  <SurveyRow key={survey.id} survey={survey} records={status} />
                ))}
              </RowGroup>
            </InfoCard>
            {continuousSurveys.length > 0 && (
              <InfoCard icon="cog-sync" title={t('ship.items.title')}>
                <RowGroup>
                  {continuousSurveys.map(survey => (
                    <ContinuousItemsRow
                      key={survey.id}
                      survey={survey}
                      shipItems={status.continuousItems}
                    />
                  ))}
                </RowGroup>
              </InfoCard>
            )}
          </>
        )}
      </ResourceView>
    </ShipScreen>
  );
}

import {useTranslation} from 'react-i18next';

import {Card} from '@components/Card/Card';
import {InfoCard} from '@components/InfoCard/InfoCard';
import {InfoRow} from '@components/InfoCard/InfoRow';
import {ListRow} from '@components/ListRow/ListRow';
import {ResourceView} from '@components/Resource/ResourceView';
import type {RouteProps} from '@routes/routeTypes';
import {formatOptionalDate, formatWindow} from '@utils/formatting';

import {ContinuousItemsRow} from '../shared/ContinuousItemsRow';
import {HeroCard} from '../shared/HeroCard';
import {RecordFooter} from '../shared/RecordFooter';
import {ShipScreen} from '../shared/ShipScreen';
import {SurveyState} from '../shared/SurveyState';
import {useShipNavigation} from '../shared/useShipNavigation';
import {usePeriodicalSurveyScreen} from './usePeriodicalSurveyScreen';

export function PeriodicalSurveyScreen({route}: RouteProps<'PeriodicalSurvey'>) {
  const {t} = useTranslation();
  const {shipId, surveyId} = route.params;
  const resource = usePeriodicalSurveyScreen(shipId, surveyId);
  const {openCertificate} = useShipNavigation(shipId);

  return (
    <ShipScreen shipId={shipId} title={t('ship.surveys.detailTitle')} resource={resource}>
      <ResourceView resource={resource}>
        {({status, survey, certificate, items}) => (
          <>
            <HeroCard
              icon="clipboard-pulse"
              title={survey.name}
              badges={<SurveyState survey={survey} records={status} />}
            />
            <InfoCard icon="information" title={t('ship.details')}>
              <InfoRow label={t('fields.lastDate')} value={formatOptionalDate(survey.lastDate)} />
              <InfoRow label={t('fields.dueDate')} value={formatOptionalDate(survey.dueDate)} />
              <InfoRow label={t('fields.window')} value={formatWindow(survey)} />
            </InfoCard>
            {certificate && (
              <Card>
                <ListRow
                  icon="certificate"
                  title={certificate.title}
                  subtitle={t('ship.certificates.detailTitle')}
                  onPress={() => openCertificate(certificate.id)}
                />
              </Card>
            )}
            {items.length > 0 && (
              <InfoCard icon="cog-sync" title={t('ship.items.title')}>
                <ContinuousItemsRow survey={survey} shipItems={items} />
              </InfoCard>
            )}
            <RecordFooter shipId={shipId} targetField="surveyId" targetId={surveyId} />
          </>
        )}
      </ResourceView>
    </ShipScreen>
  );
}

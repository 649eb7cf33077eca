import {useTranslation} from 'react-i18next';

import {InfoCard} from '@components/InfoCard/InfoCard';
import {ListRow} from '@components/ListRow/ListRow';
import {RowGroup} from '@components/ListRow/RowGroup';
import {ResourceView} from '@components/Resource/ResourceView';
import type {RouteProps} from '@routes/routeTypes';
import {joinFacts} from '@utils/formatting';

import {DocumentRow} from '../shared/DocumentRow';
import {RecordFooter} from '../shared/RecordFooter';
import {ShipScreen} from '../shared/ShipScreen';
import {SurveyRow} from '../shared/SurveyRow';
import {useShipNavigation} from '../shared/useShipNavigation';
import {CertificateSummary} from './CertificateSummary';
import {useCertificateScreen} from './useCertificateScreen';

export function CertificateScreen({route}: RouteProps<'Certificate'>) {
  const {t} = useTranslation();
  const {shipId, certificateId} = route.params;
  const resource = useCertificateScreen(shipId, certificateId);
  const {openCertificate} = useShipNavigation(shipId);

  return (
    <ShipScreen shipId={shipId} title={t('ship.certificates.detailTitle')} resource={resource}>
      <ResourceView resource={resource}>
        {({certificate, status, surveys, otherCopies, linkedCertificates}) => (
          <>
            <CertificateSummary certificate={certificate} />
            {surveys.length > 0 && (
              <InfoCard icon="clipboard-pulse" title={t('ship.status.periodicalSurveys')}>
                <RowGroup>
                  {surveys.map(survey => (
                    <SurveyRow key={survey.id} survey={survey} records={status} />
                  ))}
                </RowGroup>
              </InfoCard>
            )}
            {linkedCertificates.length + otherCopies.length > 0 && (
              <InfoCard icon="link-variant" title={t('ship.certificates.related')}>
                <RowGroup>
                  {linkedCertificates.map(({id, title, issueDate}) => (
                    <ListRow
                      key={id}
                      icon="certificate"
                      title={t(
                        id === certificate.replacesId
                          ? 'ship.certificates.replaces'
                          : 'ship.certificates.replacedBy',
                      )}
                      subtitle={joinFacts(title, t('ship.certificates.issued', {date: issueDate}))}
                      onPress={() => openCertificate(id)}
                    />
                  ))}
                  {otherCopies.map(copy => (
                    <DocumentRow key={copy.id} document={copy} />
                  ))}
                </RowGroup>
              </InfoCard>
            )}
            <RecordFooter shipId={shipId} targetField="certificateId" targetId={certificateId} />
          </>
        )}
      </ResourceView>
    </ShipScreen>
  );
}

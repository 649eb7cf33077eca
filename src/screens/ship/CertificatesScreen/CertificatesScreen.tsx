import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {ResourceList} from '@components/Resource/ResourceList';
import type {ShipTabProps} from '@routes/routeTypes';
import {getId} from '@utils/lists';

import {ShipScreen} from '../shared/ShipScreen';
import {useShipNavigation} from '../shared/useShipNavigation';
import {CertificateCard} from './CertificateCard';
import {getCertificateGroup, useCertificatesScreen} from './useCertificatesScreen';

export function CertificatesScreen({shipId}: ShipTabProps) {
  const {t} = useTranslation();
  const resource = useCertificatesScreen(shipId);
  const {openVerifyCopy} = useShipNavigation(shipId);
  return (
    <ShipScreen shipId={shipId} title={t('ship.tabs.Certificates')} resource={resource}>
      <ResourceList
        resource={resource}
        items={resource.data}
        getKey={getId}
        header={
          Boolean(resource.data?.length) && (
            <Button
              variant="outline"
              isCompact
              icon="file-check"
              label={t('planning.verify.title')}
              onPress={openVerifyCopy}
            />
          )
        }
        getGroupLabel={certificate =>
          t(`ship.certificates.groups.${getCertificateGroup(certificate)}`)
        }
        empty={{
          icon: 'certificate',
          title: t('ship.certificates.empty'),
          message: t('ship.certificates.emptyHint'),
        }}
        renderItem={certificate => <CertificateCard certificate={certificate} />}
      />
    </ShipScreen>
  );
}

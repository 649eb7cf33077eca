import {isEndorsementMissed, type Certificate} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {InfoCard} from '@components/InfoCard/InfoCard';
import {InfoRow} from '@components/InfoCard/InfoRow';
import {Notice} from '@components/Notice/Notice';
import {Text} from '@components/Text/Text';
import {useToday} from '@store/clockStore';
import {formatDate, formatOptionalDate, formatWindow} from '@utils/formatting';

import {CertificateBadge, getCountdownDate} from '../shared/CertificateBadge';
import {HeroCard} from '../shared/HeroCard';
import {SavedMark} from '../shared/SavedMark';
import {useShipNavigation} from '../shared/useShipNavigation';

export function CertificateSummary({certificate}: {certificate: Certificate}) {
  const {t} = useTranslation();
  const today = useToday();
  const {shipId, documentId, expiryDate} = certificate;
  const {openDocument} = useShipNavigation(shipId);
  return (
    <>
      <HeroCard
        icon="certificate"
        title={certificate.title}
        badges={<CertificateBadge certificate={certificate} />}
        dueDate={getCountdownDate(certificate)}
      >
        {isEndorsementMissed(certificate, today) && (
          <Notice tone="red" message={t('enums.alert.endorsement_missed')} />
        )}
        {documentId ? (
          <Button
            icon="file-eye"
            label={t('ship.certificates.viewCopy')}
            onPress={() => openDocument(documentId)}
          />
        ) : (
          <Text color="textSecond">{t('ship.certificates.noCopy')}</Text>
        )}
        <SavedMark documentId={documentId} />
      </HeroCard>
      <InfoCard icon="information" title={t('ship.details')}>
        <InfoRow label={t('fields.kind')} value={t(`enums.option.${certificate.kind}`)} />
        <InfoRow
          label={t('ship.certificates.recordedStatus')}
          value={t(`enums.option.${certificate.status}`)}
        />
        <InfoRow label={t('fields.issueDate')} value={formatDate(certificate.issueDate)} />
        <InfoRow
          label={t('fields.expiryDate')}
          value={formatOptionalDate(expiryDate) ?? t('enums.state.no_expiry')}
        />
        <InfoRow
          label={t('fields.lastEndorsedDate')}
          value={formatOptionalDate(certificate.lastEndorsedDate)}
        />
        <InfoRow label={t('ship.certificates.window')} value={formatWindow(certificate)} />
      </InfoCard>
    </>
  );
}

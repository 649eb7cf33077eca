import {isCurrentCertificate, isEndorsementMissed, type Certificate} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Fact} from '@components/Fact/Fact';
import {RecordCard} from '@components/RecordCard/RecordCard';
import {describeDaysLeft} from '@i18n/describeDeadline';
import {useToday} from '@store/clockStore';
import {formatWindow} from '@utils/formatting';

import {CertificateBadge, getCountdownDate} from '../shared/CertificateBadge';
import {SavedMark} from '../shared/SavedMark';
import {useShipNavigation} from '../shared/useShipNavigation';

export function CertificateCard({certificate}: {certificate: Certificate}) {
  const {t} = useTranslation();
  const today = useToday();
  const {id, shipId, title, kind, issueDate, expiryDate, lastEndorsedDate, documentId} =
    certificate;
  const {openCertificate} = useShipNavigation(shipId);
  const countdownDate = getCountdownDate(certificate);
  const window = isCurrentCertificate(certificate) ? formatWindow(certificate) : null;
  return (
    <RecordCard
      badge={<CertificateBadge certificate={certificate} />}
      reference={t(`enums.option.${kind}`)}
      title={title}
      keyDate={expiryDate && t('ship.expires', {date: expiryDate})}
      keyDateNote={countdownDate && describeDaysLeft(countdownDate, today)}
      footer={
        <>
          <Fact icon="calendar-edit" text={t('ship.certificates.issued', {date: issueDate})} />
          <Fact
            icon="stamper"
            text={
              lastEndorsedDate
                ? t('ship.certificates.endorsed', {date: lastEndorsedDate})
                : t('ship.certificates.notEndorsed')
            }
          />
          {window !== null && (
            <Fact icon="calendar-range" text={t('ship.endorsementWindow', {window})} />
          )}
          {isEndorsementMissed(certificate, today) && (
            <Fact icon="alert-octagon" color="red" text={t('enums.alert.endorsement_missed')} />
          )}
          <SavedMark documentId={documentId} />
        </>
      }
      onPress={() => openCertificate(id)}
    />
  );
}

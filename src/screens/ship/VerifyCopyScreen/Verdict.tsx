import {getCertificateValidity, type VerifiedCopy} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {Card} from '@components/Card/Card';
import {Notice} from '@components/Notice/Notice';
import {Text} from '@components/Text/Text';
import {useToday} from '@store/clockStore';

import {useShipNavigation} from '../shared/useShipNavigation';

export function Verdict({shipId, match}: {shipId: string; match: VerifiedCopy | undefined}) {
  const {t} = useTranslation();
  const today = useToday();
  const {openCertificate} = useShipNavigation(shipId);

  if (match?.ship.id !== shipId) {
    return (
      <Card>
        <Notice tone="red" icon="file-cancel" message={t('planning.verify.noMatch')} />
        <Text>
          {match
            ? t('planning.verify.otherShip', {name: match.ship.name})
            : t('planning.verify.noMatchHint')}
        </Text>
      </Card>
    );
  }

  const {document, certificate} = match;
  const validity = certificate && getCertificateValidity(certificate, today);
  return (
    <Card>
      <Text variant="strong">{certificate?.title ?? document.title}</Text>
      <Notice tone="blue" icon="file-check" message={t('planning.verify.identical')} />
      {validity && (
        <Notice
          tone={validity === 'valid' ? 'green' : 'red'}
          message={t(`files.validity.${validity}`)}
        />
      )}
      {document.certificateId === null && (
        <Notice tone="grey" message={t('planning.verify.notCertificate')} />
      )}
      {document.superseded && <Notice tone="amber" message={t('planning.verify.superseded')} />}
      {certificate && (
        <Button
          variant="outline"
          isCompact
          label={t('planning.verify.openCertificate')}
          onPress={() => openCertificate(certificate.id)}
        />
      )}
    </Card>
  );
}

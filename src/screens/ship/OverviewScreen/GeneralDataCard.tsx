import {getFlagName, type Ship} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {InfoCard} from '@components/InfoCard/InfoCard';
import {InfoRow} from '@components/InfoCard/InfoRow';
import {formatNumber} from '@utils/formatting';

export function GeneralDataCard({ship}: {ship: Ship}) {
  const {t} = useTranslation();
  const {flagCode, grossTonnage, deadweight} = ship;
  return (
    <InfoCard icon="information" title={t('ship.overview.generalData')}>
      <InfoRow label={t('fields.imoNumber')} value={ship.imoNumber} />
      <InfoRow label={t('fields.callSign')} value={ship.callSign} />
      <InfoRow label={t('fields.flagCode')} value={flagCode && getFlagName(flagCode)} />
      <InfoRow label={t('fields.portOfRegistry')} value={ship.portOfRegistry} />
      <InfoRow label={t('fields.shipType')} value={ship.shipType} />
      <InfoRow
        label={t('fields.grossTonnage')}
        value={grossTonnage && formatNumber(grossTonnage)}
      />
      <InfoRow
        label={t('fields.deadweight')}
        value={deadweight && t('ship.tonnes', {value: deadweight})}
      />
      <InfoRow label={t('fields.buildYear')} value={ship.buildYear} />
      <InfoRow label={t('fields.yard')} value={ship.yard} />
      <InfoRow label={t('fields.ownerCompanyName')} value={ship.ownerCompanyName} />
      <InfoRow label={t('fields.managerCompanyName')} value={ship.managerCompanyName} />
    </InfoCard>
  );
}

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
      <InfoRow label={t('ship.fields.imoNumber')} value={ship.imoNumber} />
      <InfoRow label={t('ship.fields.callSign')} value={ship.callSign} />
      <InfoRow label={t('ship.fields.flagCode')} value={flagCode && getFlagName(flagCode)} />
      <InfoRow label={t('ship.fields.portOfRegistry')} value={ship.portOfRegistry} />
      <InfoRow label={t('ship.fields.shipType')} value={ship.shipType} />
      <InfoRow
        label={t('ship.fields.grossTonnage')}
        value={grossTonnage && formatNumber(grossTonnage)}
      />
      <InfoRow
        label={t('ship.fields.deadweight')}
        value={deadweight && t('ship.tonnes', {value: deadweight})}
      />
      <InfoRow label={t('ship.fields.buildYear')} value={ship.buildYear} />
      <InfoRow label={t('ship.fields.yard')} value={ship.yard} />
      <InfoRow label={t('ship.fields.ownerCompanyName')} value={ship.ownerCompanyName} />
      <InfoRow label={t('ship.fields.managerCompanyName')} value={ship.managerCompanyName} />
    </InfoCard>
  );
}

import type {ClassRecord} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {InfoCard} from '@components/InfoCard/InfoCard';
import {InfoRow} from '@components/InfoCard/InfoRow';
import {StateBadge} from '@components/StateBadge/StateBadge';
import {Text} from '@components/Text/Text';
import {formatDate, formatOptionalDate} from '@utils/formatting';

export function ClassCard({classRecord}: {classRecord: ClassRecord | null}) {
  const {t} = useTranslation();
  const lastChange = classRecord?.statusChanges[0];
  return (
    <InfoCard
      icon="anchor"
      title={t('ship.overview.classDetails')}
      accessory={classRecord && <StateBadge state={classRecord.status} />}
    >
      {classRecord ? (
        <>
          <InfoRow label={t('fields.notation')} value={classRecord.notation} />
          <InfoRow
            label={t('fields.classEntryDate')}
            value={formatOptionalDate(classRecord.classEntryDate)}
          />
        </>
      ) : (
        <Text color="textSecond">{t('enums.state.no_class')}</Text>
      )}
      {lastChange && (
        <InfoRow
          label={t(`enums.classChange.${lastChange.status}`)}
          value={formatDate(lastChange.date)}
        />
      )}
      {Boolean(lastChange?.reason) && <Text color="textSecond">{lastChange?.reason}</Text>}
    </InfoCard>
  );
}

import {getFlagName, type Ship} from '@keelmark/core';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {Box} from '@components/Box/Box';
import {InfoRow} from '@components/InfoCard/InfoRow';
import {Row} from '@components/Row/Row';
import {Text} from '@components/Text/Text';
import {formatNumber} from '@utils/formatting';

/** The window width, at the normal text size, that one column needs. */
const WIDTH_PER_COLUMN = 125;
const MAX_COLUMN_COUNT = 3;

/** The ship's particulars, other than the name, ID number and type that its header shows. */
export function GeneralData({ship}: {ship: Ship}) {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.floor(width / fontScale / WIDTH_PER_COLUMN) || 1,
  );
  const {flagCode, grossTonnage, deadweight} = ship;
  const entries = [
    ['callSign', ship.callSign],
    ['flagCode', flagCode && getFlagName(flagCode)],
    ['portOfRegistry', ship.portOfRegistry],
    ['grossTonnage', grossTonnage && formatNumber(grossTonnage)],
    ['deadweight', deadweight && t('ship.tonnes', {value: deadweight})],
    ['buildYear', ship.buildYear],
  ] as const;

  return (
    <Box gap="xs">
      <Row flexWrap="wrap" alignItems="flex-start" columnGap="none">
        {entries.map(([field, value]) => (
          <Box
            key={field}
            accessible
            width={`${Math.floor(100 / columnCount)}%`}
            paddingRight="xxs"
          >
            <Text variant="small">{t(`fields.${field}`)}</Text>
            <Text variant="bodyMedium" selectable>
              {value ?? '–'}
            </Text>
          </Box>
        ))}
      </Row>
      <InfoRow label={t('fields.yard')} value={ship.yard} />
      <InfoRow label={t('fields.ownerCompanyName')} value={ship.ownerCompanyName} />
      {ship.managerCompanyName !== null && (
        <InfoRow label={t('fields.managerCompanyName')} value={ship.managerCompanyName} />
      )}
    </Box>
  );
}

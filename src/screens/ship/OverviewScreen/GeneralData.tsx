import {getFlagName, type Ship} from '@keelmark/core';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {Box} from '@components/Box/Box';
import {Row} from '@components/Row/Row';
import {Text} from '@components/Text/Text';
import type {FieldName} from '@i18n/describeFields';
import {formatNumber} from '@utils/formatting';

/** The window width, at the normal text size, that one column needs. */
const WIDTH_PER_COLUMN = 125;
const MAX_COLUMN_COUNT = 3;

interface EntryProps {
  field: FieldName;
  value: string | number | null;
  columnCount?: number;
}

function Entry({field, value, columnCount = 1}: EntryProps) {
  const {t} = useTranslation();
  return (
    <Box accessible width={`${Math.floor(100 / columnCount)}%`} paddingRight="xxs">
      <Text variant="small">{t(`fields.${field}`)}</Text>
      <Text variant="bodyMedium" selectable>
        {value ?? '–'}
      </Text>
    </Box>
  );
}

/** The ship's particulars, other than the name, ID number and type that its header shows. */
export function GeneralData({ship}: {ship: Ship}) {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.floor(width / fontScale / WIDTH_PER_COLUMN) || 1,
  );
  const {flagCode, grossTonnage, deadweight, managerCompanyName} = ship;
  const shortEntries = [
    ['callSign', ship.callSign],
    ['flagCode', flagCode && getFlagName(flagCode)],
    ['portOfRegistry', ship.portOfRegistry],
    ['grossTonnage', grossTonnage && formatNumber(grossTonnage)],
    ['deadweight', deadweight && t('ship.tonnes', {value: deadweight})],
    ['buildYear', ship.buildYear],
  ] as const;

  return (
    <Row flexWrap="wrap" alignItems="flex-start" columnGap="none">
      {shortEntries.map(([field, value]) => (
        <Entry key={field} field={field} value={value} columnCount={columnCount} />
      ))}
      <Entry field="yard" value={ship.yard} />
      <Entry field="ownerCompanyName" value={ship.ownerCompanyName} />
      {managerCompanyName !== null && (
        <Entry field="managerCompanyName" value={managerCompanyName} />
      )}
    </Row>
  );
}

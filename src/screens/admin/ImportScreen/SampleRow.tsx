import type {ImportResult} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Box} from '@components/Box/Box';
import {InfoRow} from '@components/InfoCard/InfoRow';
import {Text} from '@components/Text/Text';
import {joinFacts} from '@utils/formatting';

import {ChangeList} from '../shared/ChangeList';
import {describeChanges} from '../shared/describeChanges';

export function SampleRow({row, label, ...changes}: ImportResult['samples'][number]) {
  const {t} = useTranslation();
  const outcome = t(changes.before ? 'imports.count.updated' : 'imports.count.created');
  return (
    <Box gap="xxs" testID="import-sample">
      <Text variant="small">{joinFacts(t('imports.row', {row}), outcome)}</Text>
      <Text variant="bodyBold">{label}</Text>
      {changes.before ? (
        <ChangeList {...changes} />
      ) : (
        describeChanges(changes).map(({field, afterText}) => (
          <InfoRow key={field} label={t(`fields.${field}`)} value={afterText} />
        ))
      )}
    </Box>
  );
}

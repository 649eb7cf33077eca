import {useTranslation} from 'react-i18next';

import {Box} from '@components/Box/Box';
import {Icon} from '@components/Icon/Icon';
import {Row} from '@components/Row/Row';
import {Text} from '@components/Text/Text';
import {describeFieldValue, isFieldName, type FieldName} from '@i18n/describeFields';

/** Field values around a change. One side is null when the record was created or deleted. */
export interface FieldChanges {
  before: Record<string, unknown> | null;
  after: Record<string, unknown> | null;
}

function ChangeRow({field, before, after}: FieldChanges & {field: FieldName}) {
  const {t} = useTranslation();
  const beforeText = before && describeFieldValue(field, before[field]);
  const afterText = after && describeFieldValue(field, after[field]);
  // Two ids read the same, so a changed link is described in words.
  const isRelinked = field.endsWith('Id') && beforeText === afterText;

  return (
    <Box accessible testID="field-change">
      <Text variant="small">{t(`fields.${field}`)}</Text>
      <Row flexWrap="wrap" rowGap="none">
        {beforeText !== null && !isRelinked && (
          <Text color="textSecond" flexShrink={1} numberOfLines={40}>
            {beforeText}
          </Text>
        )}
        {before && after && !isRelinked && <Icon name="arrow-right" size={16} />}
        {afterText !== null && (
          <Text
            variant="bodyMedium"
            color={before ? 'blue' : 'textMain'}
            flexShrink={1}
            numberOfLines={40}
          >
            {isRelinked ? t('admin.relinked') : afterText}
          </Text>
        )}
      </Row>
    </Box>
  );
}

export function ChangeList({before, after}: FieldChanges) {
  return Object.keys(after ?? before ?? {})
    .filter(isFieldName)
    .map(field => <ChangeRow key={field} field={field} before={before} after={after} />);
}

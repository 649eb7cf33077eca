import {useTranslation} from 'react-i18next';

import {Box} from '@components/Box/Box';
import {Icon} from '@components/Icon/Icon';
import {Row} from '@components/Row/Row';
import {Text} from '@components/Text/Text';

import {describeChanges, type FieldChanges} from './describeChanges';

export function ChangeList(changes: FieldChanges) {
  const {t} = useTranslation();
  return describeChanges(changes).map(({field, beforeText, afterText}) => (
    <Box key={field} accessible testID="field-change">
      <Text variant="small">{t(`fields.${field}`)}</Text>
      <Row flexWrap="wrap" rowGap="none">
        {beforeText !== null && (
          <Text color="textSecond" flexShrink={1}>
            {beforeText}
          </Text>
        )}
        {beforeText !== null && afterText !== null && <Icon name="arrow-right" size={16} />}
        {afterText !== null && (
          <Text variant="bodyMedium" color={changes.before ? 'blue' : 'textMain'} flexShrink={1}>
            {afterText}
          </Text>
        )}
      </Row>
    </Box>
  ));
}

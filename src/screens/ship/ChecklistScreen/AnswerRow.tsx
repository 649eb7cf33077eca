import type {ChecklistItem} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Box} from '@components/Box/Box';
import {Icon} from '@components/Icon/Icon';
import {Row} from '@components/Row/Row';
import {Text} from '@components/Text/Text';

const ANSWER_STYLES = {
  yes: {icon: 'check-circle', tone: 'green'},
  no: {icon: 'close-circle', tone: 'red'},
  na: {icon: 'minus-circle', tone: 'grey'},
} as const;

export function AnswerRow({item: {question, answer, remark}}: {item: ChecklistItem}) {
  const {t} = useTranslation();
  const {icon, tone} = ANSWER_STYLES[answer];
  return (
    <Row
      accessible
      gap="sm"
      alignItems="flex-start"
      padding="sm"
      borderRadius="control"
      borderWidth={1}
      borderColor={answer === 'no' ? 'red' : 'hairline'}
      backgroundColor="card"
    >
      <Box alignItems="center" minWidth={32}>
        <Icon name={icon} size={24} color={tone} />
        <Text variant="smallMedium" color={tone}>
          {t(`enums.option.${answer}`)}
        </Text>
      </Box>
      <Box flex={1} gap="xxs">
        <Text variant="bodyMedium">{question}</Text>
        {remark !== null && <Text variant="small">{remark}</Text>}
      </Box>
    </Row>
  );
}

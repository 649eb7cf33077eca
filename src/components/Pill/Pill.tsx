import type {ReactNode} from 'react';

import {getTint, type Tone} from '@theme/theme';

import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

export function Pill({label, tone, symbol}: {label: string; tone: Tone; symbol?: ReactNode}) {
  return (
    <Row
      gap="xxs"
      paddingHorizontal="xs"
      paddingVertical="xxs"
      borderRadius="pill"
      backgroundColor={getTint(tone)}
      flexShrink={1}
    >
      {symbol}
      <Text variant="smallMedium" color={tone} flexShrink={1}>
        {label}
      </Text>
    </Row>
  );
}

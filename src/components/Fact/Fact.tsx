import {memo} from 'react';

import type {ColorName} from '@theme/theme';

import {Icon, type IconName} from '../Icon/Icon';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

/** A short piece of small text after an icon. */
export const Fact = memo(function Fact({
  icon,
  text,
  color = 'textSecond',
}: {
  icon: IconName;
  text: string;
  color?: ColorName;
}) {
  return (
    <Row gap="xxs" flexShrink={1}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="smallMedium" color={color} flexShrink={1}>
        {text}
      </Text>
    </Row>
  );
});

import type {ReactNode} from 'react';

import {CARD_SHADOW} from '@theme/theme';

import {Box, type BoxStyleProps} from '../Box/Box';
import {Touchable} from '../Touchable/Touchable';

const CARD_PROPS = {
  backgroundColor: 'card',
  borderRadius: 'card',
  padding: 'md',
  gap: 'sm',
  style: CARD_SHADOW,
} as const;

type CardProps = BoxStyleProps & {children: ReactNode; onPress?: () => void; testID?: string};

export function Card({onPress, ...props}: CardProps) {
  return onPress ? (
    <Touchable {...CARD_PROPS} {...props} onPress={() => onPress()} />
  ) : (
    <Box {...CARD_PROPS} {...props} />
  );
}

import type {ReactNode} from 'react';

import {LAYOUT, type Tone} from '@theme/theme';

import {Box} from '../Box/Box';
import {Icon, type IconName} from '../Icon/Icon';
import {IconTile} from '../IconTile/IconTile';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

const ROW_PROPS = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 'sm',
  minHeight: LAYOUT.touchTarget,
} as const;

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Shown under the subtitle. */
  footer?: ReactNode;
  /** Shown at the end of the row. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({title, subtitle, icon, tone, footer, accessory, onPress}: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Box flex={1}>
        <Text variant="bodyMedium" numberOfLines={3}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="small">{subtitle}</Text>}
        {Boolean(footer) && (
          <Box flexDirection="row" flexWrap="wrap" alignItems="center" gap="xs" marginTop="xxs">
            {footer}
          </Box>
        )}
      </Box>
      {accessory}
    </>
  );
  return onPress ? (
    <Touchable {...ROW_PROPS} onPress={() => onPress()}>
      {content}
      <Icon name="chevron-right" color="textFaint" />
    </Touchable>
  ) : (
    <Box {...ROW_PROPS}>{content}</Box>
  );
}

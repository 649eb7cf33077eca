import {memo} from 'react';

import {getTint, type Theme, type Tone} from '@theme/theme';

import {Box} from '../Box/Box';
import {Icon, type IconName} from '../Icon/Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  radius?: keyof Theme['borderRadii'];
}

export const IconTile = memo(function IconTile({
  icon,
  tone = 'blue',
  size = 38,
  radius = 'control',
}: IconTileProps) {
  return (
    <Box
      width={size}
      height={size}
      borderRadius={radius}
      backgroundColor={getTint(tone)}
      alignItems="center"
      justifyContent="center"
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </Box>
  );
});

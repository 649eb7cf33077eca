import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';

import {useTheme, type ColorName} from '@theme/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({name, size = 20, color = 'textSecond'}: IconProps) {
  const {colors} = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
});

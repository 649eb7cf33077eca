import type {ColorName} from '@theme/theme';

import {Icon, type IconName} from '../Icon/Icon';
import {Spinner} from '../Spinner/Spinner';
import {Touchable} from '../Touchable/Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name, which is required because the button shows no text. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'blue',
  isBusy,
  isDisabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      alignItems="center"
      justifyContent="center"
    >
      {isBusy ? <Spinner color={color} /> : <Icon name={icon} size={24} color={color} />}
    </Touchable>
  );
}

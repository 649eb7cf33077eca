import {CARD_SHADOW, LAYOUT, useTheme} from '@theme/theme';

import {Icon} from '../Icon/Icon';
import {Touchable} from '../Touchable/Touchable';

export interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function FloatingButton({
  label,
  onPress,
  isDisabled,
  bottomInset,
}: FloatingButtonProps & {bottomInset: number}) {
  const {spacing} = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      position="absolute"
      right={spacing.lg}
      bottom={spacing.lg + bottomInset}
      width={LAYOUT.controlHeight}
      height={LAYOUT.controlHeight}
      alignItems="center"
      justifyContent="center"
      borderRadius="round"
      backgroundColor={isDisabled ? 'textFaint' : 'blue'}
      style={CARD_SHADOW}
    >
      <Icon name="plus" size={28} color="card" />
    </Touchable>
  );
}

import {LAYOUT, type ColorName} from '@theme/theme';

import {Icon, type IconName} from '../Icon/Icon';
import {Spinner} from '../Spinner/Spinner';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

const VARIANTS = {
  solid: {background: 'blue', border: 'blue', content: 'card'},
  outline: {background: 'transparent', border: 'blue', content: 'blue'},
  danger: {background: 'redTint', border: 'redTint', content: 'red'},
  text: {background: 'transparent', border: 'transparent', content: 'blue'},
} satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  icon,
  isCompact,
  isBusy = false,
  isDisabled = false,
}: ButtonProps) {
  const {background, border, content} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="xs"
      minHeight={isCompact ? LAYOUT.touchTarget : LAYOUT.controlHeight}
      paddingHorizontal={isCompact ? 'sm' : 'lg'}
      paddingVertical="xxs"
      borderRadius="control"
      borderWidth={1}
      borderColor={border}
      backgroundColor={background}
    >
      {isBusy ? <Spinner color={content} /> : icon && <Icon name={icon} color={content} />}
      <Text
        variant={isCompact ? 'bodyBold' : 'strong'}
        color={content}
        textAlign="center"
        flexShrink={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

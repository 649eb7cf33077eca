import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

export function Chip({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap="xxs"
      maxWidth="100%"
      paddingHorizontal="md"
      borderRadius="hero"
      borderWidth={1}
      borderColor={isSelected ? 'blue' : 'hairline'}
      backgroundColor={isSelected ? 'blue' : 'page'}
    >
      {isSelected && <Icon name="check" size={16} color="card" />}
      <Text variant="bodyMedium" color={isSelected ? 'card' : 'textMain'} flexShrink={1}>
        {label}
      </Text>
    </Touchable>
  );
}

import type {LayoutChangeEvent} from 'react-native';
import Animated, {useAnimatedStyle, withSpring} from 'react-native-reanimated';

import {MAX_BAR_FONT_SCALE} from '@theme/theme';

import {Box} from '../Box/Box';
import {Icon, type IconName} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

const MAX_BADGE_COUNT = 99;

interface TabButtonProps {
  label: string;
  icon: IconName;
  badgeCount: number;
  isActive: boolean;
  onPress: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function TabButton({label, icon, badgeCount, isActive, onPress, onLayout}: TabButtonProps) {
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{translateY: withSpring(isActive ? -4 : 0)}],
  }));
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      onLayout={onLayout}
      flexGrow={1}
      minWidth={76}
      alignItems="center"
      paddingTop="sm"
      paddingHorizontal="xs"
    >
      <Animated.View style={liftStyle}>
        <Box
          width={40}
          height={40}
          alignItems="center"
          justifyContent="center"
          borderRadius="control"
          backgroundColor={isActive ? 'blue' : 'card'}
        >
          <Icon name={icon} size={24} color={isActive ? 'card' : 'textSecond'} />
        </Box>
        {badgeCount > 0 && (
          <Box
            position="absolute"
            top={-4}
            left={28}
            minWidth={22}
            paddingHorizontal="xxs"
            borderRadius="round"
            borderWidth={2}
            borderColor="card"
            backgroundColor="red"
          >
            <Text
              variant="smallMedium"
              color="card"
              textAlign="center"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {Math.min(badgeCount, MAX_BADGE_COUNT)}
              {badgeCount > MAX_BADGE_COUNT && '+'}
            </Text>
          </Box>
        )}
      </Animated.View>
      <Text
        variant="smallMedium"
        color={isActive ? 'blue' : 'textSecond'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

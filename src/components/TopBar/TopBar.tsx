import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CARD_SHADOW, MAX_BAR_FONT_SCALE, useTheme} from '@theme/theme';

import {Box} from '../Box/Box';
import {IconButton, type IconButtonProps} from '../IconButton/IconButton';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

export interface TopBarProps {
  title: string;
  subtitle?: string;
  /** A solid background; the default is the card colour. */
  tone?: 'blue' | 'green' | 'amber';
  /** The first screen of a tab has no back button. */
  isRoot?: boolean;
  leading?: ReactNode;
  actions?: IconButtonProps[];
  /** Controls that stay under the title, such as segments. */
  toolbar?: ReactNode;
}

export function TopBar({
  title,
  subtitle,
  tone,
  isRoot,
  leading,
  actions = [],
  toolbar,
  maxWidth,
}: TopBarProps & {maxWidth: number}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const {isDark} = useTheme();
  // A solid tone is dark in the light theme and light in the dark theme.
  const hasDarkBackground = tone ? !isDark : isDark;

  return (
    <Box
      backgroundColor={tone ?? 'card'}
      zIndex={1}
      style={[CARD_SHADOW, {paddingTop: insets.top}]}
    >
      {isFocused && <StatusBar barStyle={hasDarkBackground ? 'light-content' : 'dark-content'} />}
      <Box width="100%" maxWidth={maxWidth} alignSelf="center">
        <Row
          gap="none"
          minHeight={64}
          paddingVertical="xs"
          paddingLeft={isRoot ? 'lg' : 'xs'}
          paddingRight="xs"
        >
          {!isRoot && (
            <IconButton
              icon="arrow-left"
              label={t('common.back')}
              color={tone ? 'card' : 'textMain'}
              onPress={() => navigation.goBack()}
            />
          )}
          {leading}
          <Box flex={1} paddingLeft={isRoot ? 'none' : 'xxs'}>
            <Text
              variant={isRoot ? 'title' : 'heading'}
              role="heading"
              color={tone ? 'card' : 'textMain'}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text
                variant="smallMedium"
                color={tone ? 'card' : 'textSecond'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {subtitle}
              </Text>
            )}
          </Box>
          {actions.map(action => (
            <IconButton key={action.label} color={tone ? 'card' : 'blue'} {...action} />
          ))}
        </Row>
        {Boolean(toolbar) && (
          <Box paddingHorizontal="lg" paddingBottom="sm" gap="xs">
            {toolbar}
          </Box>
        )}
      </Box>
    </Box>
  );
}

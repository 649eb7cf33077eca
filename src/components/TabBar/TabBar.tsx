import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useCallback, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, type LayoutRectangle} from 'react-native';

import {CARD_SHADOW, useTheme} from '@theme/theme';

import {Box} from '../Box/Box';
import type {IconName} from '../Icon/Icon';
import {TabButton} from './TabButton';

type TabBarProps = BottomTabBarProps & {icons: Record<string, IconName>};

/** Scrolls sideways when its tabs do not fit, and keeps the active tab in view. */
export function TabBar({state, descriptors, navigation, insets, icons}: TabBarProps) {
  const {spacing} = useTheme();
  const {width} = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const tabCentresRef = useRef<number[]>([]);
  const activeIndex = state.index;

  const scrollToActiveTab = useCallback(
    (options: {animated: boolean}) => {
      const centre = tabCentresRef.current[activeIndex] ?? 0;
      scrollRef.current?.scrollTo({...options, x: Math.max(0, centre - width / 2)});
    },
    [activeIndex, width],
  );
  useEffect(() => scrollToActiveTab({animated: true}), [scrollToActiveTab]);

  function handleTabLayout(index: number, layout: LayoutRectangle) {
    tabCentresRef.current[index] = layout.x + layout.width / 2;
    if (index === activeIndex) {
      scrollToActiveTab({animated: false});
    }
  }

  return (
    <Box
      backgroundColor="card"
      borderTopLeftRadius="dialog"
      borderTopRightRadius="dialog"
      style={[
        CARD_SHADOW,
        {
          paddingBottom: Math.max(insets.bottom, spacing.xs),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <Box role="tablist" flexGrow={1} flexDirection="row" paddingHorizontal="xs">
          {state.routes.map((route, index) => {
            const {title = route.name, tabBarBadge = 0} = descriptors[route.key]?.options ?? {};
            return (
              <TabButton
                key={route.key}
                label={title}
                icon={icons[route.name] ?? 'circle'}
                badgeCount={Number(tabBarBadge)}
                isActive={index === activeIndex}
                onPress={() => navigation.navigate(route.name)}
                onLayout={({nativeEvent: {layout}}) => handleTabLayout(index, layout)}
              />
            );
          })}
        </Box>
      </ScrollView>
    </Box>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});

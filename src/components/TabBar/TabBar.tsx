import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';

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
  const [tabCentres, setTabCentres] = useState<Record<number, number>>({});
  const activeCentre = tabCentres[state.index] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({x: Math.max(0, activeCentre - width / 2)});
  }, [activeCentre, width]);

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
                isActive={state.index === index}
                onPress={() => navigation.navigate(route.name)}
                onLayout={({nativeEvent: {layout}}) =>
                  setTabCentres(centres => ({...centres, [index]: layout.x + layout.width / 2}))
                }
              />
            );
          })}
        </Box>
      </ScrollView>
    </Box>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});

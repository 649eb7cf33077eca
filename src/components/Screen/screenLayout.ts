import {TabBarLayoutContext} from '@react-navigation/bottom-tabs';
import {createContext, use} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {LAYOUT, useTheme} from '@theme/theme';

export const ScreenLayoutContext = createContext({
  maxWidth: LAYOUT.contentWidth,
  /** Space to keep free under scrolling content, for the home bar or a floating button. */
  bottomClearance: 0,
});

/** The height of the home bar, or 0 when a tab bar already covers it. */
export function useBottomInset(): number {
  const {bottom} = useSafeAreaInsets();
  return use(TabBarLayoutContext) === undefined ? bottom : 0;
}

/** Padding that centres scrolling content at the screen's maximum width. */
export function useContentPadding() {
  const {maxWidth, bottomClearance} = use(ScreenLayoutContext);
  const {spacing} = useTheme();
  const {left, right} = useSafeAreaInsets();
  const spareWidth = Math.max(0, useWindowDimensions().width - left - right - maxWidth);
  return {
    paddingHorizontal: spacing.lg + spareWidth / 2,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl + bottomClearance,
  };
}

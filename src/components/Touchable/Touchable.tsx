import {createBox} from '@shopify/restyle';
import {useState, type ReactNode} from 'react';
import {Pressable, type PressableProps, type ViewProps} from 'react-native';

import {LAYOUT, type Theme} from '@theme/theme';

import type {BoxStyleProps} from '../Box/Box';

type StaticPressableProps = Omit<PressableProps, 'children' | 'style'> &
  Pick<ViewProps, 'style'> & {children?: ReactNode};

const PressableBox = createBox<Theme, StaticPressableProps>(Pressable);

export type TouchableProps = BoxStyleProps & StaticPressableProps;

/** The base of every control: a thumb-sized target that shows when it is pressed or disabled. */
export function Touchable(props: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <PressableBox
      role="button"
      minHeight={LAYOUT.touchTarget}
      minWidth={LAYOUT.touchTarget}
      opacity={isPressed || props.disabled ? 0.55 : 1}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...props}
    />
  );
}

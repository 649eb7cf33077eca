import {createBox, type BoxProps as RestyleBoxProps} from '@shopify/restyle';

import type {Theme} from '@theme/theme';

export const Box = createBox<Theme>();

export type BoxStyleProps = RestyleBoxProps<Theme>;

import {useWindowDimensions} from 'react-native';

import {LAYOUT} from '@theme/theme';

/** True when the window has room for a table at the user's text size. */
export function useIsWideLayout(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale >= LAYOUT.wideBreakpoint;
}

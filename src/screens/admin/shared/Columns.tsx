import type {ReactNode} from 'react';

import {Box} from '@components/Box/Box';
import {useIsWideLayout} from '@hooks/useIsWideLayout';

/** Lays out its `Column` children side by side in a wide window, and stacked on a phone. */
export function Columns({children}: {children: ReactNode}) {
  return (
    <Box flexDirection={useIsWideLayout() ? 'row' : 'column'} gap="md">
      {children}
    </Box>
  );
}

export function Column({children}: {children: ReactNode}) {
  return (
    <Box flex={useIsWideLayout() ? 1 : undefined} gap="md">
      {children}
    </Box>
  );
}

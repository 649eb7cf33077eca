import type {ComponentProps} from 'react';

import {Box} from '../Box/Box';

export function Row(props: ComponentProps<typeof Box>) {
  return <Box flexDirection="row" alignItems="center" gap="xs" {...props} />;
}

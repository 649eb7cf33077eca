import {Box} from '../Box/Box';

export function Divider() {
  return <Box height={1} backgroundColor="hairline" />;
}

import Svg, {Circle, Rect} from 'react-native-svg';

import {lightTheme} from '@theme/theme';

import {Box} from '../Box/Box';

/** The load-line disc. It keeps its light colours in the dark theme, as the app icon does. */
export function BrandMark({size}: {size: number}) {
  const {blue, card} = lightTheme.colors;
  return (
    <Box aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={blue} />
        <Circle cx={48} cy={48} r={21} fill="none" stroke={card} strokeWidth={6} />
        <Rect x={13} y={45} width={70} height={6} fill={card} />
      </Svg>
    </Box>
  );
}

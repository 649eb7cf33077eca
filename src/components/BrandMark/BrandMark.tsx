import Svg, {Circle, Path, Rect} from 'react-native-svg';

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
        <Path d="M13 48H83" stroke={card} strokeWidth={6} />
      </Svg>
    </Box>
  );
}

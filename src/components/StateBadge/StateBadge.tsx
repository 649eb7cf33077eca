import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Path} from 'react-native-svg';

import {useTheme, type ColorName} from '@theme/theme';

import {Box} from '../Box/Box';
import {Pill} from '../Pill/Pill';
import {STATE_STYLES, type BadgeState} from './stateStyles';

export function StateShape({
  state,
  size = 12,
  color,
}: {
  state: BadgeState;
  size?: number;
  color?: ColorName;
}) {
  const {colors} = useTheme();
  const {tone, shape} = STATE_STYLES[state];
  return (
    <Box aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 12 12">
        <Path d={shape} fill={colors[color ?? tone]} />
      </Svg>
    </Box>
  );
}

export const StateBadge = memo(function StateBadge({state}: {state: BadgeState}) {
  const {t} = useTranslation();
  return (
    <Pill
      label={t(`enums.state.${state}`)}
      tone={STATE_STYLES[state].tone}
      symbol={<StateShape state={state} />}
    />
  );
});

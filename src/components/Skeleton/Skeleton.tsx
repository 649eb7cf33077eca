import {useTranslation} from 'react-i18next';
import Animated, {useReducedMotion} from 'react-native-reanimated';

import {Box} from '../Box/Box';
import {Card} from '../Card/Card';

const PULSE = {
  animationName: {to: {opacity: 0.4}},
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

const BAR_WIDTHS = ['30%', '85%', '55%'] as const;
const CARD_KEYS = [1, 2, 3];

export function Skeleton() {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Box gap="sm" role="progressbar" aria-label={t('common.loading')} accessible>
      {CARD_KEYS.map(key => (
        <Card key={key} padding="lg">
          {BAR_WIDTHS.map(width => (
            <Animated.View key={width} style={isMotionReduced ? undefined : PULSE}>
              <Box width={width} height={16} borderRadius="pill" backgroundColor="hairline" />
            </Animated.View>
          ))}
        </Card>
      ))}
    </Box>
  );
}

import {useTranslation} from 'react-i18next';

import {MAX_BAR_FONT_SCALE} from '@theme/theme';

import {Box} from '../Box/Box';
import {Row} from '../Row/Row';
import {StateShape} from '../StateBadge/StateBadge';
import {Text} from '../Text/Text';
import type {TimelineScale} from './timelineScale';
import {PERIOD_STYLES} from './TimelineTrack';

const LABEL_WIDTH = 44;

/** The labels of the grid lines, aligned with tracks of the same `width`. */
export function TimelineAxis({scale, width}: {scale: TimelineScale; width: number}) {
  return (
    <Box aria-hidden alignItems="center" paddingVertical="xxs" backgroundColor="greyTint">
      <Box width={width} height={20}>
        {scale.ticks.map(({date, label}) => (
          <Box
            key={date}
            position="absolute"
            left={scale.getFraction(date) * width - LABEL_WIDTH / 2}
            width={LABEL_WIDTH}
          >
            <Text
              variant="smallMedium"
              textAlign="center"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {label}
            </Text>
          </Box>
        ))}
      </Box>
    </Box>
  );
}

export function TimelineLegend({hasLaterWindows}: {hasLaterWindows: boolean}) {
  const {t} = useTranslation();
  const periodKinds = hasLaterWindows
    ? (['window', 'laterWindow', 'overlap'] as const)
    : (['window', 'overlap'] as const);
  const entries = [
    {name: 'today', symbol: <Box width={2} height={14} backgroundColor="textMain" />},
    {name: 'dueDate', symbol: <StateShape state="ok" />},
    ...periodKinds.map(name => ({
      name,
      symbol: (
        <Box
          width={16}
          height={10}
          backgroundColor={PERIOD_STYLES[name].color}
          opacity={PERIOD_STYLES[name].opacity}
        />
      ),
    })),
  ] as const;

  return (
    <Row aria-hidden flexWrap="wrap" columnGap="md" rowGap="xxs">
      {entries.map(({name, symbol}) => (
        <Row key={name} gap="xxs">
          {symbol}
          <Text variant="small">{t(`planning.timeline.${name}`)}</Text>
        </Row>
      ))}
    </Row>
  );
}

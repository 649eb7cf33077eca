import {getDisplayState, type CalendarDate, type DateWindow, type Deadline} from '@keelmark/core';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '@theme/theme';

import {STATE_STYLES} from '../StateBadge/stateStyles';
import type {TimelineScale} from './timelineScale';

const TRACK_HEIGHT = 28;
const BAR_HEIGHT = 10;
const MARK_SIZE = 12;

/** The fill of each kind of period, which the legend shares. */
export const PERIOD_STYLES = {
  window: {color: 'blue', opacity: 0.5},
  laterWindow: {color: 'blue', opacity: 0.18},
  overlap: {color: 'amber', opacity: 0.25},
} as const;

interface TimelineTrackProps {
  scale: TimelineScale;
  width: number;
  deadlines: readonly Deadline[];
  laterWindows: readonly DateWindow[];
  overlaps: readonly DateWindow[];
}

/** Windows as bars, due dates as their state's shape, and a line for today. */
export function TimelineTrack({
  scale,
  width,
  deadlines,
  laterWindows,
  overlaps,
}: TimelineTrackProps) {
  const {colors} = useTheme();
  const getX = (date: CalendarDate) => scale.getFraction(date) * width;
  const windows = deadlines.flatMap(({windowStart: start, windowEnd: end}) =>
    start && end ? [{start, end}] : [],
  );

  // One path for all periods of a kind, so that their translucent fills do not add up.
  function renderPeriods(
    periods: readonly DateWindow[],
    kind: keyof typeof PERIOD_STYLES,
    height: number,
  ) {
    const top = (TRACK_HEIGHT - height) / 2;
    const outline = periods
      .map(({start, end}) => `M${getX(start)} ${top}H${getX(end)}v${height}H${getX(start)}Z`)
      .join('');
    const {color, opacity} = PERIOD_STYLES[kind];
    return outline !== '' && <Path d={outline} fill={colors[color]} opacity={opacity} />;
  }

  // Latest first, so that a more urgent mark is drawn on top. Equal marks are drawn once.
  const marks = new Map(
    deadlines
      .filter(({dueDate}) => dueDate <= scale.end)
      .reverse()
      .map(deadline => {
        const state = getDisplayState(deadline, scale.today) ?? 'no_due_date';
        const left = Math.min(
          width - MARK_SIZE,
          Math.max(0, Math.round(getX(deadline.dueDate)) - MARK_SIZE / 2),
        );
        return [`${left}:${state}`, {left, ...STATE_STYLES[state]}];
      }),
  );

  const gridLines = scale.ticks.map(({date}) => `M${getX(date)} 0V${TRACK_HEIGHT}`).join('');
  return (
    <Svg width={width} height={TRACK_HEIGHT}>
      <Path d={`M0 ${TRACK_HEIGHT / 2}H${width}${gridLines}`} stroke={colors.hairline} />
      {renderPeriods(overlaps, 'overlap', TRACK_HEIGHT)}
      {renderPeriods(laterWindows, 'laterWindow', BAR_HEIGHT)}
      {renderPeriods(windows, 'window', BAR_HEIGHT)}
      <Path
        d={`M${getX(scale.today)} 0V${TRACK_HEIGHT}`}
        stroke={colors.textMain}
        strokeWidth={1.5}
      />
      {[...marks].map(([key, {left, shape, tone}]) => (
        <Path
          key={key}
          d={shape}
          transform={`translate(${left} ${(TRACK_HEIGHT - MARK_SIZE) / 2})`}
          fill={colors[tone]}
          stroke={colors.card}
          strokeWidth={0.75}
        />
      ))}
    </Svg>
  );
}

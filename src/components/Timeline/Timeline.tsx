import type {DateWindow, Deadline, ShipAlert, WindowOverlap} from '@keelmark/core';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useToday} from '@store/clockStore';
import {LAYOUT, useTheme} from '@theme/theme';

import {Box} from '../Box/Box';
import {ResourceList, type ResourceListProps} from '../Resource/ResourceList';
import {Row} from '../Row/Row';
import {useContentPadding} from '../Screen/screenLayout';
import {Segments} from '../Segments/Segments';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';
import {DeadlineSheet} from './DeadlineSheet';
import {TimelineAxis, TimelineLegend} from './TimelineAxis';
import {
  createTimelineScale,
  findDeadlinesNear,
  getDefaultSpan,
  TIMELINE_SPANS,
  type TimelineSpan,
} from './timelineScale';
import {TimelineTrack} from './TimelineTrack';

export interface TimelineRow<Item> {
  id: string;
  title: string;
  caption: string;
  badge: ReactNode;
  alerts?: readonly ShipAlert[];
  deadlines: readonly Item[];
  overlaps: readonly WindowOverlap[];
  /** Windows that the cycle implies after the recorded one. */
  laterWindows?: readonly DateWindow[];
}

interface TimelineProps<Item> extends Pick<
  ResourceListProps<unknown>,
  'resource' | 'empty' | 'header'
> {
  rows: readonly TimelineRow<Item>[];
  /** The deadlines of all rows, sorted by due date. */
  deadlines: readonly Item[];
  onOpen: (deadline: Item) => void;
}

function useTrackBounds() {
  const {spacing} = useTheme();
  const {left, right} = useSafeAreaInsets();
  const inset = useContentPadding().paddingHorizontal + spacing.sm;
  return {left: left + inset, width: useWindowDimensions().width - left - right - 2 * inset};
}

export function Timeline<Item extends Deadline>({
  rows,
  deadlines,
  header,
  onOpen,
  ...listProps
}: TimelineProps<Item>) {
  const {t} = useTranslation();
  const today = useToday();
  const {left, width} = useTrackBounds();
  const [chosenSpan, setSpan] = useState<TimelineSpan>();
  const span = chosenSpan ?? getDefaultSpan(deadlines, today);
  const [selection, setSelection] = useState<Pick<TimelineRow<Item>, 'title' | 'deadlines'>>();
  const scale = useMemo(
    () => createTimelineScale(span, deadlines, today),
    [span, deadlines, today],
  );

  /** Opens the deadline under the finger, or offers a choice when that is not exactly one. */
  function handlePress(row: TimelineRow<Item>, pageX: number): void {
    const touched = findDeadlinesNear(scale, row.deadlines, {
      fraction: (pageX - left) / width,
      tolerance: LAYOUT.touchTarget / 4 / width,
    });
    const [first, ...others] = touched.length > 0 ? touched : row.deadlines;
    if (first && others.length === 0) {
      onOpen(first);
    } else if (first) {
      setSelection({title: row.title, deadlines: [first, ...others]});
    }
  }

  const renderRow = (row: TimelineRow<Item>) => (
    <Touchable
      testID="timeline-row"
      onPress={({nativeEvent}) => handlePress(row, nativeEvent.pageX)}
      gap="xxs"
      padding="sm"
      backgroundColor="card"
      borderBottomWidth={1}
      borderColor="hairline"
    >
      <Row alignItems="flex-start">
        <Box flex={1}>
          <Text variant="bodyMedium" numberOfLines={2}>
            {row.title}
          </Text>
          <Text variant="small">{row.caption}</Text>
          {row.alerts?.map(alert => (
            <Text key={alert} variant="smallMedium" color="red">
              {t(`enums.alert.${alert}`)}
            </Text>
          ))}
        </Box>
        {row.badge}
      </Row>
      <Box aria-hidden>
        <TimelineTrack
          scale={scale}
          width={width}
          deadlines={row.deadlines}
          overlaps={row.overlaps}
          laterWindows={row.laterWindows ?? []}
        />
      </Box>
    </Touchable>
  );

  return (
    <>
      <ResourceList
        {...listProps}
        isContiguous
        items={rows}
        getKey={({id}) => id}
        renderItem={renderRow}
        columnHeader={<TimelineAxis scale={scale} width={width} />}
        header={
          rows.length > 0 && (
            <>
              <Segments
                options={TIMELINE_SPANS.map(value => ({
                  value,
                  label: t(`planning.timeline.spans.${value}`),
                }))}
                value={span}
                onChange={setSpan}
              />
              {header}
              <TimelineLegend
                hasLaterWindows={rows.some(({laterWindows = []}) => laterWindows.length > 0)}
              />
            </>
          )
        }
      />
      {selection && (
        <DeadlineSheet
          {...selection}
          today={today}
          onOpen={onOpen}
          onClose={() => setSelection(undefined)}
        />
      )}
    </>
  );
}

import {useIsFocused} from '@react-navigation/native';
import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {
  createContext,
  use,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ComponentProps,
} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';

const DRAW_DISTANCE = 250;
const ROW_COUNT_STEP = 10;
const KEEP_NO_POSITION = {disabled: true};

const RowCountContext = createContext({current: 0});

/** A layout event can arrive after the list has shrunk, and the library throws on its old index. */
function Cell({index, onLayout, ...props}: ComponentProps<typeof View> & {index: number}) {
  const rowCountRef = use(RowCountContext);

  function handleLayout(event: LayoutChangeEvent) {
    if (index < rowCountRef.current) {
      onLayout?.(event);
    }
  }

  return <View {...props} onLayout={handleLayout} />;
}

/** A screen's recycling list. */
export function VirtualList<Item>({
  data,
  onEndReached,
  ...props
}: FlashListProps<Item> & {data: readonly Item[]}) {
  const isFocused = useIsFocused();
  const [viewedStepCount, setViewedStepCount] = useState(0);

  // Rows of a hidden screen can measure zero, and the library would then render them all to fill
  // the view. So such a list ends shortly after the rows last in view, which keeps its position.
  const rowLimit = isFocused ? Infinity : (viewedStepCount + 1) * ROW_COUNT_STEP;
  const rows = useMemo(() => data.slice(0, rowLimit), [data, rowLimit]);
  // Rows outside the view are left out of the first frame.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);

  const rowCountRef = useRef(0);
  useLayoutEffect(() => {
    rowCountRef.current = rows.length;
  });

  return (
    <RowCountContext value={rowCountRef}>
      <FlashList
        {...props}
        data={rows}
        tabIndex={0}
        CellRendererComponent={Cell}
        drawDistance={drawDistance}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={KEEP_NO_POSITION}
        onEndReached={isFocused ? onEndReached : undefined}
        onViewableItemsChanged={({viewableItems}) => {
          if (isFocused) {
            setViewedStepCount(Math.round((viewableItems.at(-1)?.index ?? 0) / ROW_COUNT_STEP));
          }
        }}
      />
    </RowCountContext>
  );
}

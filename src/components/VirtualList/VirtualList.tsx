import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {
  createContext,
  use,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  type ComponentProps,
} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';

const DRAW_DISTANCE = 250;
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
export function VirtualList<Item>(props: FlashListProps<Item> & {data: readonly Item[]}) {
  // Rows outside the view are left out of the first frame.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);

  const rowCountRef = useRef(0);
  useLayoutEffect(() => {
    rowCountRef.current = props.data.length;
  });

  return (
    <RowCountContext value={rowCountRef}>
      <FlashList
        {...props}
        tabIndex={0}
        CellRendererComponent={Cell}
        drawDistance={drawDistance}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={KEEP_NO_POSITION}
      />
    </RowCountContext>
  );
}

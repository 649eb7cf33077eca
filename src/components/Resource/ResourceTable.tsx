import type {ReactNode} from 'react';

import {useIsWideLayout} from '@hooks/useIsWideLayout';

import {Box} from '../Box/Box';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';
import {ResourceList, type ResourceListProps} from './ResourceList';

const ROW_PROPS = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 'md',
  paddingHorizontal: 'md',
  paddingVertical: 'sm',
} as const;
const BODY_ROW_PROPS = {
  ...ROW_PROPS,
  backgroundColor: 'card',
  borderTopWidth: 1,
  borderColor: 'hairline',
  testID: 'table-row',
} as const;

export interface TableColumn<Item> {
  title: string;
  flex: number;
  renderCell: (item: Item) => ReactNode;
}

export interface ResourceTableProps<Item> extends ResourceListProps<Item> {
  columns: readonly TableColumn<Item>[];
  onPressRow?: (item: Item) => void;
}

/** A table in a wide window, and a list of `renderItem` cards on a phone. */
export function ResourceTable<Item>({columns, onPressRow, ...listProps}: ResourceTableProps<Item>) {
  if (!useIsWideLayout()) {
    return <ResourceList {...listProps} />;
  }

  const headerRow = (
    <Row
      {...ROW_PROPS}
      backgroundColor="greyTint"
      borderTopLeftRadius="card"
      borderTopRightRadius="card"
    >
      {columns.map(({title, flex}) => (
        <Text key={title} variant="overline" flex={flex}>
          {title}
        </Text>
      ))}
    </Row>
  );

  function renderRow(item: Item) {
    const cells = columns.map(({title, flex, renderCell}, columnIndex) => {
      const content = renderCell(item) ?? '–';
      return (
        <Box key={title} flex={flex} flexDirection="row">
          {typeof content === 'string' ? (
            <Text
              variant={columnIndex === 0 ? 'bodyMedium' : 'body'}
              flex={1}
              minWidth={0}
              numberOfLines={3}
            >
              {content}
            </Text>
          ) : (
            content
          )}
        </Box>
      );
    });
    return onPressRow ? (
      <Touchable {...BODY_ROW_PROPS} onPress={() => onPressRow(item)}>
        {cells}
      </Touchable>
    ) : (
      <Box {...BODY_ROW_PROPS}>{cells}</Box>
    );
  }

  return (
    <ResourceList
      {...listProps}
      key="table"
      getGroupLabel={undefined}
      columnHeader={headerRow}
      renderItem={renderRow}
      isContiguous
    />
  );
}

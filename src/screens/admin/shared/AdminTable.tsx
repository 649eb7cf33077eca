import {Card} from '@components/Card/Card';
import {ListRow, type ListRowProps} from '@components/ListRow/ListRow';
import {ResourceTable, type ResourceTableProps} from '@components/Resource/ResourceTable';
import {getId} from '@utils/lists';

export interface AdminTableProps<Item> extends Omit<
  ResourceTableProps<Item>,
  'getKey' | 'renderItem'
> {
  /** The item as a row of the phone layout. */
  toRow: (item: Item) => ListRowProps;
}

export function AdminTable<Item extends {id: string}>({toRow, ...props}: AdminTableProps<Item>) {
  const {onPressRow} = props;
  return (
    <ResourceTable
      {...props}
      getKey={getId}
      renderItem={item => (
        <Card paddingVertical="sm">
          <ListRow {...toRow(item)} onPress={onPressRow && (() => onPressRow(item))} />
        </Card>
      )}
    />
  );
}

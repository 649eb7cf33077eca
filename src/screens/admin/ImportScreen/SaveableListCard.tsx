import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import type {IconName} from '@components/Icon/Icon';
import {InfoCard} from '@components/InfoCard/InfoCard';
import {ListRow, type ListRowProps} from '@components/ListRow/ListRow';
import {RowGroup} from '@components/ListRow/RowGroup';
import {useCsvSharing} from '@domain/imports/useCases/useCsvSharing';

const INITIAL_ITEM_COUNT = 10;
const PAGE_SIZE = 50;

interface SaveableListCardProps<Item> {
  icon: IconName;
  title: string;
  items: readonly Item[];
  toRow: (item: Item) => ListRowProps;
  csvHeadings: readonly string[];
  toCsvCells: (item: Item) => unknown[];
}

/** Shows a long list a page at a time, and saves all of it as CSV. Hidden when it is empty. */
export function SaveableListCard<Item>(props: SaveableListCardProps<Item>) {
  const {icon, title, items, toRow, csvHeadings, toCsvCells} = props;
  const {t} = useTranslation();
  const sharing = useCsvSharing();
  const [shownCount, setShownCount] = useState(INITIAL_ITEM_COUNT);
  if (items.length === 0) {
    return null;
  }
  return (
    <InfoCard icon={icon} title={title}>
      <RowGroup>
        {items.slice(0, shownCount).map((item, index) => (
          <ListRow key={index} {...toRow(item)} />
        ))}
      </RowGroup>
      {items.length > shownCount && (
        <Button
          variant="text"
          isCompact
          label={t('imports.more', {total: items.length - shownCount})}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      <Button
        variant="outline"
        isCompact
        icon="download"
        label={t('imports.saveList')}
        isBusy={sharing.isRunning}
        onPress={() => sharing.run(title, [csvHeadings, ...items.map(toCsvCells)])}
      />
    </InfoCard>
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {searchItems} from '@utils/search';

import {ListRow} from '../ListRow/ListRow';
import {RowGroup} from '../ListRow/RowGroup';
import {SearchField} from '../SearchField/SearchField';
import {Text} from '../Text/Text';
import type {Choice} from './ChoiceField';

const MAX_SHOWN_COUNT = 40;

interface ChoiceListProps {
  choices: readonly Choice[];
  onChoose: (choice: Choice) => void;
}

export function ChoiceList({choices, onChoose}: ChoiceListProps) {
  const {t} = useTranslation();
  return (
    <>
      <RowGroup emptyMessage={t('common.noMatches')}>
        {choices.slice(0, MAX_SHOWN_COUNT).map(choice => (
          <ListRow
            key={choice.id}
            title={choice.label}
            subtitle={choice.detail}
            onPress={() => onChoose(choice)}
          />
        ))}
      </RowGroup>
      {choices.length > MAX_SHOWN_COUNT && <Text variant="small">{t('common.searchForMore')}</Text>}
    </>
  );
}

/** Searches `choices` on the device. */
export function SearchableChoiceList({choices, onChoose}: ChoiceListProps) {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchField label={t('common.search')} value={searchText} onChange={setSearchText} />
      <ChoiceList
        choices={searchItems(choices, searchText, ({label, detail}) => [label, detail ?? ''])}
        onChoose={onChoose}
      />
    </>
  );
}

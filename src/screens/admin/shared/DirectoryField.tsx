import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ChoiceField, type Choice, type ChoiceFieldProps} from '@components/ChoiceField/ChoiceField';
import {ChoiceList} from '@components/ChoiceField/ChoiceList';
import {ResourcePlaceholder} from '@components/Resource/ResourcePlaceholder';
import {SearchField} from '@components/SearchField/SearchField';
import {useRecord} from '@domain/admin/useCases/useRecord';

import {toChoice, useDirectorySearch, type DirectoryEntity} from './directory';

function DirectoryChoices({
  entity,
  onChoose,
}: {
  entity: DirectoryEntity;
  onChoose: (choice: Choice) => void;
}) {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const resource = useDirectorySearch(entity, searchText);
  return (
    <>
      <SearchField label={t('common.search')} value={searchText} onChange={setSearchText} />
      {resource.data ? (
        <ChoiceList choices={resource.data} onChoose={onChoose} />
      ) : (
        <ResourcePlaceholder resource={resource} />
      )}
    </>
  );
}

export interface DirectoryFieldProps extends Omit<
  ChoiceFieldProps,
  'valueLabel' | 'onChoose' | 'renderChoices'
> {
  entity: DirectoryEntity;
  value: string | null | undefined;
  /** A label that the caller already has, which saves requesting it. */
  known?: {id: string | null; label: string | null};
  onChange: (id: string | null) => void;
}

export function DirectoryField({entity, value, known, onChange, ...props}: DirectoryFieldProps) {
  const {t} = useTranslation();
  const [latestChoice, setLatestChoice] = useState(known);
  const knownLabel = latestChoice?.id === value ? latestChoice?.label : undefined;
  const record = useRecord(entity, knownLabel ? null : value).data;
  const label = knownLabel ?? (record ? toChoice(record).label : t('common.loading'));

  function handleChoice(choice: Choice | null) {
    setLatestChoice(choice ?? undefined);
    onChange(choice?.id ?? null);
  }

  return (
    <ChoiceField
      {...props}
      valueLabel={value ? label : undefined}
      onChoose={handleChoice}
      renderChoices={choose => <DirectoryChoices entity={entity} onChoose={choose} />}
    />
  );
}

import type {Company} from '@keelmark/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ChoiceField, type Choice, type ChoiceFieldProps} from '@components/ChoiceField/ChoiceField';
import {describeAbsence} from '@components/Resource/ResourcePlaceholder';
import {useRecord} from '@domain/admin/useCases/useRecord';

import {DIRECTORY_ENDPOINTS, toChoice, type DirectoryEntity} from './directory';
import {NewCompanyOffer} from './NewCompanyOffer';
import {RemoteChoiceList} from './RemoteChoiceList';

export interface DirectoryFieldProps extends Omit<
  ChoiceFieldProps,
  'valueLabel' | 'onChoose' | 'renderChoices'
> {
  entity: DirectoryEntity;
  value: string | null | undefined;
  /** A label that the caller already has, which saves requesting it. */
  known?: {id: string | null; label: string | null};
  /** Offers to add a company of this kind when the search finds none. */
  newCompanyKind?: Company['kind'];
  onChange: (id: string | null) => void;
}

export function DirectoryField({
  entity,
  value,
  known,
  newCompanyKind,
  onChange,
  ...props
}: DirectoryFieldProps) {
  const {t} = useTranslation();
  const [latestChoice, setLatestChoice] = useState(known);
  const knownLabel = latestChoice?.id === value ? latestChoice?.label : undefined;
  const resource = useRecord(entity, knownLabel ? null : value);
  const label =
    knownLabel ?? (resource.data ? toChoice(resource.data).label : describeAbsence(resource));

  function handleChoice(choice: Choice | null) {
    setLatestChoice(choice ?? undefined);
    onChange(choice?.id ?? null);
  }

  return (
    <ChoiceField
      {...props}
      valueLabel={value ? label : undefined}
      onChoose={handleChoice}
      renderChoices={choose => (
        <RemoteChoiceList
          endpoint={DIRECTORY_ENDPOINTS[entity]}
          searchLabel={t('common.search')}
          toChoice={toChoice}
          onChoose={choose}
          renderEmpty={
            newCompanyKind &&
            (name => <NewCompanyOffer name={name} kind={newCompanyKind} onAdded={choose} />)
          }
        />
      )}
    />
  );
}

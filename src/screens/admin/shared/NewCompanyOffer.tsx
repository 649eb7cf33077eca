import type {Company} from '@keelmark/core';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import type {Choice} from '@components/ChoiceField/ChoiceField';
import {Notice} from '@components/Notice/Notice';
import {Text} from '@components/Text/Text';
import {useRecordWrites} from '@domain/admin/useCases/useRecordWrites';
import {useStableIds} from '@hooks/useStableIds';
import {describeError} from '@i18n/describeError';

import {toChoice} from './directory';

interface NewCompanyOfferProps extends Pick<Company, 'name' | 'kind'> {
  onAdded: (choice: Choice) => void;
}

/** Adds the company that a search did not find, without leaving the form. */
export function NewCompanyOffer({name, kind, onAdded}: NewCompanyOfferProps) {
  const {t} = useTranslation();
  const {createRecord} = useRecordWrites();
  const getStableId = useStableIds();
  const {mutate, isPending, error} = useMutation({
    mutationFn: () => createRecord('company', '/companies', {id: getStableId(name), name, kind}),
    onSuccess: company => onAdded(toChoice(company)),
  });
  return (
    <>
      <Text color="textSecond">{t('admin.company.notFound')}</Text>
      {name !== '' && (
        <Button
          variant="outline"
          icon="plus"
          label={t('admin.company.add', {name})}
          isBusy={isPending}
          onPress={mutate}
        />
      )}
      {error && <Notice tone="red" message={describeError(error)} />}
    </>
  );
}

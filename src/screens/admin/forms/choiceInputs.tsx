import {FLAG_CODES, getFlagName, type Certificate} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {ChoiceField, type Choice} from '@components/ChoiceField/ChoiceField';
import {SearchableChoiceList} from '@components/ChoiceField/ChoiceList';
import {joinFacts} from '@utils/formatting';
import {findById} from '@utils/lists';

import {DirectoryField, type DirectoryFieldProps} from '../shared/DirectoryField';
import {useFormField, type FormFieldProps} from './useFormField';

const FLAG_CHOICES = FLAG_CODES.map(id => ({id, label: getFlagName(id), detail: id}));

export function ChoiceInput({choices, ...props}: FormFieldProps & {choices: readonly Choice[]}) {
  const {value, setValue, fieldProps} = useFormField(props);
  return (
    <ChoiceField
      {...fieldProps}
      isDisabled={props.isDisabled}
      valueLabel={findById(choices, value)?.label}
      onChoose={choice => setValue(choice?.id ?? null)}
      renderChoices={choose => <SearchableChoiceList choices={choices} onChoose={choose} />}
    />
  );
}

export function FlagInput(props: Pick<FormFieldProps, 'isOptional'>) {
  return <ChoiceInput {...props} name="flagCode" choices={FLAG_CHOICES} />;
}

export function CertificateInput({
  certificates,
  ...props
}: FormFieldProps & {certificates: readonly Certificate[]}) {
  const {t} = useTranslation();
  const choices = [...certificates]
    .sort((left, right) => Number(left.replacedById !== null) - Number(right.replacedById !== null))
    .map(({id, title, issueDate, draft, replacedById}) => ({
      id,
      label: title,
      detail: joinFacts(
        t('ship.certificates.issued', {date: issueDate}),
        draft && t('enums.state.draft'),
        replacedById && t('enums.state.replaced'),
      ),
    }));
  return <ChoiceInput {...props} choices={choices} />;
}

/** Chooses a ship, company or user by searching on the server. */
export function DirectoryInput({
  entity,
  known,
  newCompanyKind,
  ...props
}: FormFieldProps & Pick<DirectoryFieldProps, 'entity' | 'known' | 'newCompanyKind'>) {
  const {value, setValue, fieldProps} = useFormField(props);
  return (
    <DirectoryField
      {...fieldProps}
      isDisabled={props.isDisabled}
      entity={entity}
      known={known}
      newCompanyKind={newCompanyKind}
      value={value}
      onChange={setValue}
    />
  );
}

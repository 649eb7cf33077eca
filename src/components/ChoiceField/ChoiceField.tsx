import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useDisclosure} from '@hooks/useDisclosure';

import {Field, getControlFrame, type FieldProps} from '../Field/Field';
import {Icon} from '../Icon/Icon';
import {Sheet} from '../Sheet/Sheet';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

export interface Choice {
  id: string;
  label: string;
  detail?: string | null;
}

export interface ChoiceFieldProps extends FieldProps {
  /** The label of the current choice; undefined when nothing is chosen. */
  valueLabel: string | undefined;
  placeholder?: string;
  isDisabled?: boolean;
  onChoose: (choice: Choice | null) => void;
  renderChoices: (choose: (choice: Choice) => void) => ReactNode;
}

/** A field whose value is found by searching in a sheet. */
export function ChoiceField({
  valueLabel,
  placeholder,
  isDisabled,
  onChoose,
  renderChoices,
  ...field
}: ChoiceFieldProps) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const text = valueLabel ?? placeholder ?? t('common.choose');

  function choose(choice: Choice | null) {
    sheet.close();
    onChoose(choice);
  }

  return (
    <Field {...field}>
      <Touchable
        {...getControlFrame({hasError: Boolean(field.error)})}
        paddingRight="sm"
        aria-label={`${field.label}: ${text}`}
        disabled={isDisabled}
        onPress={sheet.open}
      >
        <Text
          flex={1}
          fontSize={16}
          lineHeight={23}
          marginVertical="xs"
          color={valueLabel ? 'textMain' : 'textFaint'}
          numberOfLines={2}
        >
          {text}
        </Text>
        <Icon name="magnify" color="textFaint" />
      </Touchable>
      {sheet.isOpen && (
        <Sheet
          title={field.label}
          onClose={sheet.close}
          onClear={valueLabel ? () => choose(null) : undefined}
        >
          {renderChoices(choose)}
        </Sheet>
      )}
    </Field>
  );
}

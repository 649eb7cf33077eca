import {calendarDateSchema, type CalendarDate} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {useDisclosure} from '@hooks/useDisclosure';
import {useDevice} from '@infra/device/deviceContext';
import {useToday} from '@store/clockStore';
import {formatDate} from '@utils/formatting';

import {IconButton} from '../IconButton/IconButton';
import {TextField, type TextFieldProps} from '../TextField/TextField';

/** A numeric keypad has no hyphen, so the hyphens of `YYYY-MM-DD` are inserted while typing. */
function insertHyphens(text: string): string {
  return text.replace(/^(\d{4})(\d)/, '$1-$2').replace(/^(\d{4}-\d{2})(\d)/, '$1-$2');
}

/** The text of a date field as a date; undefined while it is empty, incomplete or invalid. */
export function parseDateText(text: unknown): CalendarDate | undefined {
  return calendarDateSchema.safeParse(text).data;
}

/** A calendar date that is typed, or picked from the device's calendar. */
export function DateField({
  onChangeText,
  hint,
  ...props
}: TextFieldProps & {onChangeText: (text: string) => void}) {
  const {t} = useTranslation();
  const {DatePicker} = useDevice().views;
  const today = useToday();
  const picker = useDisclosure();
  const date = parseDateText(props.value);

  return (
    <>
      <TextField
        {...props}
        hint={date ? formatDate(date) : hint}
        placeholder={t('common.datePlaceholder')}
        inputMode="numeric"
        onChangeText={text => onChangeText(insertHyphens(text.trim()))}
        accessory={
          <IconButton
            icon="calendar-month"
            label={t('common.pickDate', {label: props.label})}
            isDisabled={props.readOnly}
            onPress={picker.open}
          />
        }
      />
      {picker.isOpen && (
        <DatePicker
          initialDate={date ?? today}
          labels={{title: props.label, confirm: t('common.done'), cancel: t('common.cancel')}}
          onCancel={picker.close}
          onConfirm={picked => {
            picker.close();
            onChangeText(picked);
          }}
        />
      )}
    </>
  );
}

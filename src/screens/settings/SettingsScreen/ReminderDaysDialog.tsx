import {preferencesSchema} from '@keelmark/core';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Dialog} from '@components/Dialog/Dialog';
import {Notice} from '@components/Notice/Notice';
import {FormTextField} from '@components/TextField/FormTextField';
import {useProfile} from '@domain/session/useCases/useProfile';
import {useSavePreferences} from '@domain/session/useCases/useSavePreferences';
import {useSchemaForm} from '@hooks/useSchemaForm';

const formSchema = z.object({
  reminderDays: z.string().transform(Number).pipe(preferencesSchema.shape.reminderDays.unwrap()),
});

export function ReminderDaysDialog({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const savePreferences = useSavePreferences();
  const {control, submit, isSubmitting, formError} = useSchemaForm({
    schema: formSchema,
    defaultValues: {reminderDays: String(useProfile().reminderDays)},
    onSubmit: input => savePreferences(input).then(onClose),
  });
  return (
    <Dialog
      icon="calendar-clock"
      title={t('settings.reminders.daysTitle')}
      confirm={{label: t('common.save'), isBusy: isSubmitting, onPress: submit}}
      onCancel={onClose}
    >
      <FormTextField
        control={control}
        name="reminderDays"
        label={t('settings.reminders.days')}
        inputMode="numeric"
        onSubmitEditing={submit}
      />
      {formError !== undefined && <Notice tone="red" message={formError} />}
    </Dialog>
  );
}

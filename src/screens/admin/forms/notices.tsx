import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {parseDateText} from '@components/DateField/DateField';
import {Notice} from '@components/Notice/Notice';
import type {FieldName} from '@i18n/describeFields';

/** Says who will see the record once it is saved. */
export function VisibilityNotice({isDraft}: {isDraft: boolean}) {
  const {t} = useTranslation();
  return (
    <Notice
      tone={isDraft ? 'amber' : 'blue'}
      icon={isDraft ? 'eye-off' : 'eye'}
      message={t(isDraft ? 'admin.draftOnSave' : 'admin.liveOnSave')}
    />
  );
}

/** Points out a due date that is not the last day of the window. */
export function DueDateNotice({
  dueField,
  windowEndField,
}: {
  dueField: FieldName;
  windowEndField: FieldName;
}) {
  const {t} = useTranslation();
  const dueDate = parseDateText(useWatch({name: dueField}));
  const windowEnd = parseDateText(useWatch({name: windowEndField}));
  if (!dueDate || !windowEnd || dueDate === windowEnd) {
    return null;
  }
  return <Notice tone="amber" message={t('admin.survey.dueDiffers', {date: windowEnd})} />;
}

/** Points out a certificate that expires before it was issued, which is rare but allowed. */
export function EarlyExpiryNotice() {
  const {t} = useTranslation();
  const issueDate = parseDateText(useWatch({name: 'issueDate'}));
  const expiryDate = parseDateText(useWatch({name: 'expiryDate'}));
  const isEarly = issueDate !== undefined && expiryDate !== undefined && expiryDate < issueDate;
  return isEarly && <Notice tone="amber" message={t('admin.certificate.earlyExpiry')} />;
}

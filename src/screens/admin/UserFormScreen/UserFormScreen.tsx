import {ROLES} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {Notice} from '@components/Notice/Notice';
import {EMAIL_INPUT} from '@components/TextField/inputPresets';
import type {RouteProps} from '@routes/routeTypes';

import {DirectoryInput, FlagInput} from '../forms/choiceInputs';
import {BooleanInput, OptionInput, StringInput} from '../forms/inputs';
import {RecordFormScreen} from '../forms/RecordFormScreen';
import {RecordLoader, type RecordFormProps} from '../forms/RecordLoader';
import {NoGrantsNotice} from './NoGrantsNotice';
import {useUserForm} from './useUserForm';

function UserForm({record}: RecordFormProps<'user'>) {
  const {t} = useTranslation();
  const {form, companyId, companyKind, needsFlag, endsOwnGrants, isEmailChanged, invitation} =
    useUserForm(record);
  return (
    // Once a user has signed in, the logs may name them, so they are deactivated, not deleted.
    <RecordFormScreen
      form={form}
      submitLabel={record ? undefined : t('admin.users.invite')}
      deletion={record?.invitationPending && {}}
    >
      <StringInput
        name="email"
        inputProps={{...EMAIL_INPUT, autoComplete: 'off'}}
        hint={record ? undefined : t('admin.users.inviteHint')}
      />
      <OptionInput name="role" values={ROLES} isOptional />
      {companyKind && (
        <DirectoryInput
          name="companyId"
          entity="company"
          newCompanyKind={companyKind}
          known={record && {id: record.companyId, label: record.companyName}}
        />
      )}
      {companyKind && companyId !== null && <NoGrantsNotice companyId={companyId} />}
      {needsFlag && <FlagInput />}
      {endsOwnGrants && <Notice tone="amber" message={t('admin.users.scopeWarning')} />}
      {record && <BooleanInput name="active" hint={t('admin.users.activeHint')} />}
      {record?.active && (
        <Button
          variant="outline"
          icon="email-fast"
          label={t('admin.users.resend')}
          // An invitation goes to the stored address.
          isDisabled={isEmailChanged}
          isBusy={invitation.isRunning}
          onPress={() => invitation.run(record.id)}
        />
      )}
    </RecordFormScreen>
  );
}

export function UserFormScreen({route}: RouteProps<'UserForm'>) {
  return (
    <RecordLoader {...route.params} entity="user">
      {props => <UserForm {...props} />}
    </RecordLoader>
  );
}

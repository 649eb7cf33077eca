import {ROLES} from '@keelmark/core';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {Notice} from '@components/Notice/Notice';
import {EMAIL_INPUT} from '@components/TextField/inputPresets';
import type {RouteProps} from '@routes/routeTypes';

import {DirectoryInput, FlagInput} from '../forms/choiceInputs';
import {BooleanInput, OptionInput, StringInput} from '../forms/inputs';
import {RecordFormScreen} from '../forms/RecordFormScreen';
import {RecordLoader, type RecordFormProps} from '../forms/RecordLoader';
import {describeAction} from '../shared/describeAction';
import {NoGrantsNotice} from './NoGrantsNotice';
import {useUserForm} from './useUserForm';

function UserForm({record, newCompanyId}: RecordFormProps<'user'> & {newCompanyId?: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {form, companyId, needsCompany, needsFlag, endsOwnGrants, isEmailChanged, invitation} =
    useUserForm(record, newCompanyId);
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
      {needsCompany && (
        <DirectoryInput
          name="companyId"
          entity="company"
          known={record && {id: record.companyId, label: record.companyName}}
        />
      )}
      {needsCompany &&
        (companyId ? (
          <NoGrantsNotice companyId={companyId} />
        ) : (
          <Button
            variant="text"
            isCompact
            icon="plus"
            label={describeAction('new', 'company')}
            onPress={() => navigation.navigate('CompanyForm', {returnTo: 'UserForm'})}
          />
        ))}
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
      {props => <UserForm {...props} newCompanyId={route.params?.companyId} />}
    </RecordLoader>
  );
}

import {createGrantSchema} from '@keelmark/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Segments} from '@components/Segments/Segments';
import type {RouteProps} from '@routes/routeTypes';

import {DirectoryInput} from '../forms/choiceInputs';
import {DateInput} from '../forms/inputs';
import {RecordFormScreen} from '../forms/RecordFormScreen';
import {RecordLoader, type RecordFormProps} from '../forms/RecordLoader';
import {useRecordForm} from '../forms/useRecordForm';

const GRANTEE_KINDS = ['company', 'user'] as const;
type GranteeKind = (typeof GRANTEE_KINDS)[number];

function GrantForm({
  record,
  shipId,
  companyId,
}: RecordFormProps<'grant'> & {shipId?: string; companyId?: string}) {
  const {t} = useTranslation();
  const [granteeKind, setGranteeKind] = useState<GranteeKind>(record?.userId ? 'user' : 'company');
  const form = useRecordForm({
    entity: 'grant',
    record,
    schema: createGrantSchema,
    defaults: {shipId: shipId ?? null, companyId: companyId ?? null, userId: null, expiresOn: null},
    create: '/grants',
  });

  function changeGranteeKind(kind: GranteeKind) {
    setGranteeKind(kind);
    form.fillValues({companyId: null, userId: null});
  }

  return (
    <RecordFormScreen form={form} deletion={{label: t('admin.access.revoke')}}>
      <DirectoryInput
        name="shipId"
        entity="ship"
        isDisabled={Boolean(record)}
        known={record && {id: record.shipId, label: record.shipName}}
      />
      {!record && (
        <Segments
          options={GRANTEE_KINDS.map(value => ({value, label: t(`fields.${value}Id`)}))}
          value={granteeKind}
          onChange={changeGranteeKind}
        />
      )}
      <DirectoryInput
        key={granteeKind}
        name={`${granteeKind}Id`}
        entity={granteeKind}
        isDisabled={Boolean(record)}
        known={
          record && {
            id: record.companyId ?? record.userId,
            label: record.companyName ?? record.userEmail,
          }
        }
      />
      <DateInput name="expiresOn" isOptional />
    </RecordFormScreen>
  );
}

export function GrantFormScreen({route}: RouteProps<'GrantForm'>) {
  const {id, shipId, companyId} = route.params ?? {};
  return (
    <RecordLoader id={id} entity="grant">
      {props => <GrantForm {...props} shipId={shipId} companyId={companyId} />}
    </RecordLoader>
  );
}

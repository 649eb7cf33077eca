import {useTranslation} from 'react-i18next';

import {Notice} from '@components/Notice/Notice';
import {SwitchRow} from '@components/SwitchRow/SwitchRow';
import {useRecord} from '@domain/admin/useCases/useRecord';
import type {RouteProps} from '@routes/routeTypes';

import {DirectoryInput, FlagInput} from '../forms/choiceInputs';
import {IntegerInput, StringInput} from '../forms/inputs';
import {RecordFormScreen} from '../forms/RecordFormScreen';
import {RecordLoader, type RecordFormProps} from '../forms/RecordLoader';
import {describeGrantee} from '../shared/describeGrant';
import {useShipForm} from './useShipForm';

function GrantOffer({
  companyId,
  isAccepted,
  toggle,
}: {
  companyId: string;
  isAccepted: boolean;
  toggle: () => void;
}) {
  const {t} = useTranslation();
  const company = useRecord('company', companyId).data;
  return (
    company && (
      <SwitchRow
        icon="key"
        title={t('admin.ship.grantOffer', {name: company.name})}
        value={isAccepted}
        onChange={toggle}
      />
    )
  );
}

function ShipForm({record}: RecordFormProps<'ship'>) {
  const {t} = useTranslation();
  const {form, endingGrants, grantOffers} = useShipForm(record);
  return (
    <RecordFormScreen form={form} subtitle={record?.name} deletion={{screenCount: 2}}>
      <StringInput name="name" />
      <StringInput
        name="imoNumber"
        inputProps={{inputMode: 'numeric', placeholder: t('fleet.lookup.placeholder')}}
      />
      <FlagInput isOptional />
      <DirectoryInput
        name="ownerCompanyId"
        entity="company"
        newCompanyKind="owner"
        isOptional
        known={record && {id: record.ownerCompanyId, label: record.ownerCompanyName}}
      />
      <DirectoryInput
        name="managerCompanyId"
        entity="company"
        newCompanyKind="manager"
        isOptional
        known={record && {id: record.managerCompanyId, label: record.managerCompanyName}}
      />
      {endingGrants.length > 0 && (
        <Notice
          tone="amber"
          message={t('admin.ship.losesAccess', {
            names: endingGrants.map(describeGrantee).join(', '),
          })}
        />
      )}
      {grantOffers.map(offer => (
        <GrantOffer key={offer.companyId} {...offer} />
      ))}
      <StringInput
        name="callSign"
        isOptional
        inputProps={{autoCapitalize: 'characters', autoCorrect: false}}
      />
      <StringInput name="portOfRegistry" isOptional />
      <StringInput name="shipType" isOptional />
      <IntegerInput name="grossTonnage" isOptional />
      <IntegerInput name="deadweight" isOptional />
      <IntegerInput name="buildYear" isOptional />
      <StringInput name="yard" isOptional />
    </RecordFormScreen>
  );
}

export function ShipFormScreen({route}: RouteProps<'ShipForm'>) {
  return (
    <RecordLoader {...route.params} entity="ship">
      {props => <ShipForm {...props} />}
    </RecordLoader>
  );
}

import {createShipSchema, isGrantEndedBy, type Ship} from '@keelmark/core';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {useRecordWrites} from '@domain/admin/useCases/useRecordWrites';
import {useShipGrants} from '@domain/admin/useCases/useShipAccess';
import {useStableIds} from '@hooks/useStableIds';
import {toggleValue} from '@utils/lists';

import {useFormValue, useRecordForm, type RecordForm} from '../forms/useRecordForm';

const EMPTY_SHIP = {
  imoNumber: null,
  name: null,
  callSign: null,
  flagCode: null,
  portOfRegistry: null,
  shipType: null,
  grossTonnage: null,
  deadweight: null,
  buildYear: null,
  yard: null,
  ownerCompanyId: null,
  managerCompanyId: null,
};

export function useShipForm(record: Ship | undefined) {
  const navigation = useNavigation();
  const {createRecord, updateRecord} = useRecordWrites();
  const getStableId = useStableIds();
  const grants = useShipGrants(record?.id).data?.items ?? [];
  const [acceptedIds, setAcceptedIds] = useState<string[]>([]);

  async function grantAcceptedCompanies({id: shipId}: Ship): Promise<void> {
    for (const companyId of newCompanyIds.filter(id => acceptedIds.includes(id))) {
      const limitedGrant = grants.find(grant => grant.companyId === companyId);
      await (limitedGrant
        ? updateRecord('grant', limitedGrant.id, {expiresOn: null})
        : createRecord('grant', '/grants', {id: getStableId(companyId), shipId, companyId}));
    }
  }

  const form: RecordForm = useRecordForm({
    entity: 'ship',
    record,
    schema: createShipSchema,
    defaults: EMPTY_SHIP,
    create: '/ships',
    afterSave: grantAcceptedCompanies,
    onCreated: ({id}) => navigation.dispatch(StackActions.replace('AdminShip', {shipId: id})),
  });

  const companies = {
    ownerCompanyId: useFormValue(form, 'ownerCompanyId'),
    managerCompanyId: useFormValue(form, 'managerCompanyId'),
  };
  const existingIds = [
    record?.ownerCompanyId,
    record?.managerCompanyId,
    ...grants.filter(({expiresOn}) => expiresOn === null).map(({companyId}) => companyId),
  ];
  const newCompanyIds = [...new Set(Object.values(companies))]
    .filter(id => id !== null)
    .filter(id => !existingIds.includes(id));

  return {
    form,
    endingGrants: record ? grants.filter(grant => isGrantEndedBy(grant, record, companies)) : [],
    grantOffers: newCompanyIds.map(companyId => ({
      companyId,
      isAccepted: acceptedIds.includes(companyId),
      toggle: () => setAcceptedIds(toggleValue(acceptedIds, companyId)),
    })),
  };
}

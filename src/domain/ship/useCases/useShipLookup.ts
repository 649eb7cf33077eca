import {useMutation} from '@tanstack/react-query';

import {useAccount} from '@infra/account';

import {findStoredShipId, lookUpShip} from '../shipApi';

/** A mutation from a valid ID number to the id of its ship. */
export function useShipLookup() {
  const account = useAccount();
  return {
    ...useMutation({mutationFn: (imoNumber: string) => lookUpShip(account, imoNumber)}),
    findStoredShipId: (imoNumber: string) => findStoredShipId(account, imoNumber),
  };
}

import type {Grant} from '../schemas/grant';
import type {Ship} from '../schemas/ship';

type ShipCompanies = Pick<Ship, 'ownerCompanyId' | 'managerCompanyId'>;

/** True when a change of a ship's companies leaves the grantee's company neither owner nor manager. */
export function isGrantEndedBy(
  {granteeCompanyId}: Grant,
  before: ShipCompanies,
  after: ShipCompanies,
): boolean {
  const isInvolved = ({ownerCompanyId, managerCompanyId}: ShipCompanies) =>
    granteeCompanyId !== null && [ownerCompanyId, managerCompanyId].includes(granteeCompanyId);
  return isInvolved(before) && !isInvolved(after);
}

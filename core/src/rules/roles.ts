import type {Role} from '../schemas/enums';

/** Roles that belong to a company and see ships through grants. */
export const COMPANY_ROLES: readonly Role[] = ['owner', 'manager'];
export const LOOKUP_ROLES: readonly Role[] = ['psc', 'flag'];
export const ATTACHMENT_ROLES: readonly Role[] = [...COMPANY_ROLES, 'staff'];

/** How long a lookup opens a ship to a port state control officer. */
export const INSPECTION_ACCESS_HOURS = 72;

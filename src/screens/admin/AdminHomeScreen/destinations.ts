import type {IconName} from '@components/Icon/Icon';
import type {admin} from '@i18n/en/admin';

type Destination = keyof typeof admin.lists;

/** The screens that the console's home leads to, in order. */
export const DESTINATION_ICONS: Record<Destination, IconName> = {
  AdminShips: 'ferry',
  AdminCompanies: 'domain',
  AdminUsers: 'account-multiple',
  AdminGrants: 'key',
  Import: 'database-import',
  AuditLog: 'history',
  LookupLog: 'shield-search',
};

export const DESTINATIONS = Object.keys(DESTINATION_ICONS) as Destination[];

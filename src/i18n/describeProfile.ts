import {getFlagName, type Profile} from '@keelmark/core';

import {i18n} from './i18n';

type Scope = Pick<Profile, 'role' | 'companyName' | 'flagCode'>;

export function describeRole({role}: Scope): string {
  return i18n.t(`enums.option.${role ?? 'no_role'}`);
}

/** The company or flag that a user acts for; null for the roles that have neither. */
export function describeOrganisation({companyName, flagCode}: Scope): string | null {
  return companyName ?? (flagCode && getFlagName(flagCode));
}

import type {Profile, Role} from '@keelmark/core';

import {createRequiredContext} from '@utils/createRequiredContext';

export const [ProfileContext, useProfile] = createRequiredContext<Profile>('ProfileContext');

export function useHasRole(roles: readonly Role[]): boolean {
  const {role} = useProfile();
  return role !== null && roles.includes(role);
}

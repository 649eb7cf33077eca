import type {ChangePasswordInput} from '@keelmark/core';

import {useAccount} from '@infra/account';

export function useChangePassword() {
  const {api} = useAccount();
  return (input: ChangePasswordInput) => api.execute('POST', '/me/password', input);
}

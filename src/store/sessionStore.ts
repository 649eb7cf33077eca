import type {Profile} from '@keelmark/core';
import {create} from 'zustand';

import type {Account} from '@infra/account';

interface SessionState {
  /** Null unless a user is signed in. */
  account: Account | null;
  /** Outlives `account` when the session expired rather than ended by signing out. */
  profile: Profile | null;
  /** The in-app link to open as soon as a user is signed in. */
  pendingLink: string | null;
}

export const useSessionStore = create<SessionState>(() => ({
  account: null,
  profile: null,
  pendingLink: null,
}));

export function setPendingLink(pendingLink: string | null): void {
  useSessionStore.setState({pendingLink});
}

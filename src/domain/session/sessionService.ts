import {
  sessionSchema,
  type Profile,
  type RedeemCodeInput,
  type RequestCodeInput,
  type Session,
  type SignInInput,
} from '@keelmark/core';

import {ApiClient, type Tokens} from '@api/apiClient';
import type {Account} from '@infra/account';
import {AccountStorage, clearAccountStorage, readJson, writeJson} from '@infra/accountStorage';
import {runInBackground} from '@infra/backgroundTask';
import type {Device} from '@infra/device/device';
import {openOfflineIndex} from '@infra/offlineIndex';
import {createQueryClient} from '@infra/queryClient';
import {resetFilters} from '@store/filterStore';
import {useSessionStore} from '@store/sessionStore';
import {createRequiredContext} from '@utils/createRequiredContext';
import {TaskQueue} from '@utils/taskQueue';

import {createAccountDirectories, sweepAccountDirectories} from './accountDirectories';

const SESSION_KEY = 'session';

interface StoredSession {
  storageId: string;
  profile: Profile;
  /** Null once the session has expired. The account's data stays for its next sign-in. */
  tokens: Tokens | null;
}

/** Data on the device belongs to a user with one role, company and flag. */
function isSameAccount(left: Profile, right: Profile): boolean {
  return (['id', 'role', 'companyId', 'flagCode'] as const).every(
    field => left[field] === right[field],
  );
}

/** Owns the stored session, and opens, closes and wipes the `Account` that goes with it. */
export class SessionService {
  private readonly anonymousApi: ApiClient;
  private readonly notificationQueue = new TaskQueue();
  private session: StoredSession | null;

  /** Restores the stored session without the network. */
  constructor(
    private readonly device: Device,
    private readonly apiUrl: string,
  ) {
    this.anonymousApi = new ApiClient(apiUrl);
    this.session = (readJson(device.storage, SESSION_KEY) as StoredSession | undefined) ?? null;
    if (!this.session) {
      // Completes a sign-out that the system interrupted.
      this.wipeAccountData();
    }
    this.reopenAccount();
  }

  async signIn(input: SignInInput): Promise<void> {
    this.acceptSession(
      await this.anonymousApi.request('POST', '/auth/sign-in', sessionSchema, input),
    );
  }

  async redeemCode(input: RedeemCodeInput): Promise<void> {
    this.acceptSession(await this.anonymousApi.request('POST', '/auth/code', sessionSchema, input));
  }

  requestCode(input: RequestCodeInput): Promise<void> {
    return this.anonymousApi.execute('POST', '/auth/request-code', input);
  }

  probeServer(): Promise<void> {
    return this.anonymousApi.probeServer();
  }

  /** Wipes the device at once, and tells the server if it can be reached. */
  signOut(): void {
    const tokens = this.session?.tokens;
    if (tokens) {
      runInBackground(new ApiClient(this.apiUrl, {tokens}).execute('POST', '/auth/sign-out'));
    }
    this.wipeAccountData();
    this.reopenAccount();
  }

  acceptProfile(profile: Profile): void {
    if (this.session?.tokens) {
      this.acceptSession({...this.session.tokens, profile});
    }
  }

  private acceptSession({profile, ...tokens}: Session): void {
    if (this.session && !isSameAccount(this.session.profile, profile)) {
      this.wipeAccountData();
    }
    const isAccountOpen = Boolean(this.session?.tokens);
    this.storeSession({
      storageId: this.session?.storageId ?? this.device.generateUuid(),
      profile,
      tokens,
    });
    if (isAccountOpen) {
      useSessionStore.setState({profile});
    } else {
      this.reopenAccount();
    }
  }

  private expireSession(): void {
    if (this.session) {
      this.storeSession({...this.session, tokens: null});
      this.reopenAccount();
    }
  }

  private storeSession(session: StoredSession): void {
    this.session = session;
    writeJson(this.device.storage, SESSION_KEY, session);
  }

  /** `reopenAccount` must follow, which removes the files. */
  private wipeAccountData(): void {
    this.session = null;
    this.device.storage.removeKey(SESSION_KEY);
    clearAccountStorage(this.device.storage);
    resetFilters();
    useSessionStore.setState({pendingLink: null});
    runInBackground(this.notificationQueue.enqueue(() => this.device.notifications.cancelAll()));
  }

  /** Closes the open account, if any, and opens that of the stored session, if it has tokens. */
  private reopenAccount(): void {
    // The store can hold an earlier service's account: Android remounts the app with its activity.
    useSessionStore.getState().account?.close();

    const {session} = this;
    const account = session?.tokens ? this.createAccount(session.storageId, session.tokens) : null;
    useSessionStore.setState({account, profile: session?.profile ?? null});
    runInBackground(
      sweepAccountDirectories(this.device.files, session?.storageId, account?.temporaryDirectory),
    );
  }

  private createAccount(storageId: string, tokens: Tokens): Account {
    const {device, notificationQueue} = this;
    const instanceId = device.generateUuid();
    const controller = new AbortController();
    const {signal} = controller;
    const queryClient = createQueryClient();
    const storage = new AccountStorage(device.storage, storageId, signal);
    return {
      ...createAccountDirectories(device.files, storageId, instanceId),
      storageId,
      instanceId,
      signal,
      device,
      storage,
      notificationQueue,
      queryClient,
      offlineIndex: openOfflineIndex(storage),
      api: new ApiClient(this.apiUrl, {
        tokens,
        signal,
        onSessionRefreshed: session => this.acceptSession(session),
        onSessionExpired: () => this.expireSession(),
      }),
      close() {
        controller.abort();
        queryClient.clear();
      },
    };
  }
}

export const [SessionServiceContext, useSessionService] =
  createRequiredContext<SessionService>('SessionServiceContext');

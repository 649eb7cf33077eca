import type {QueryClient} from '@tanstack/react-query';
import type {StoreApi} from 'zustand';

import type {ApiClient} from '@api/apiClient';
import {createRequiredContext} from '@utils/createRequiredContext';
import type {TaskQueue} from '@utils/taskQueue';

import type {AccountStorage} from './accountStorage';
import type {Device} from './device/device';
import type {OfflineIndex} from './offlineIndex';

/** Everything on this device that belongs to one signed-in user with one role, company and flag. */
export interface Account {
  /** Names the account's storage keys and directories. */
  storageId: string;
  /** Differs at each launch and sign-in. */
  instanceId: string;
  /** Aborted when the account is closed. */
  signal: AbortSignal;
  device: Device;
  api: ApiClient;
  queryClient: QueryClient;
  storage: AccountStorage;
  offlineIndex: StoreApi<OfflineIndex>;
  /** Holds offline copies and thumbnails, in one subdirectory per ship. */
  filesDirectory: string;
  /** Holds partial downloads and copies for sharing. Removed at the next launch. */
  temporaryDirectory: string;
  /** Serializes changes to notifications, across accounts too. */
  notificationQueue: TaskQueue;
  /** Cancels requests and transfers, and drops the data in memory. Stored data stays. */
  close(): void;
}

export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');

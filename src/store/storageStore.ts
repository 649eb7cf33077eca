import {create} from 'zustand';

/** `hasWriteFailed` stays set until the next launch, because a failed write is not repeated. */
export const useStorageStore = create(() => ({hasWriteFailed: false}));

export function reportWriteFailure(): void {
  useStorageStore.setState({hasWriteFailed: true});
}

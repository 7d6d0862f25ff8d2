import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { AccountSync, SyncState } from '@/store/sync/account-sync';

export const SyncContext = createContext<AccountSync | null>(null);

export const useSync = (): AccountSync => use(SyncContext)!;

export const useSyncState = <Part>(select: (state: SyncState) => Part): Part => useStore(useSync().state, select);

/** Whether projects that this device lacks may be about to arrive. */
export const useAwaitsServer = (): boolean => useSyncState(({ asked, offline }) => !asked && !offline);

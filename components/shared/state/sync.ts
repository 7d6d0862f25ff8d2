import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { AccountSync } from '@/store/sync/account-sync';
import { downloadOf, type SyncState } from '@/store/sync/sync-state';

export const SyncContext = createContext<AccountSync | null>(null);

export const useSync = (): AccountSync => use(SyncContext)!;

export const useSyncState = <Part>(select: (state: SyncState) => Part): Part => useStore(useSync().state, select);

export const useDownload = () => useSyncState(downloadOf);

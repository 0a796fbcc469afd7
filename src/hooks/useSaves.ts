import { useMemo } from 'react';
import { useStore } from 'zustand';

import { FREE_SAVE_LIMIT } from '@/services/saves/jobs';
import type { SaveJob } from '@/services/saves/types';

import { useAppContainer } from './useAppContainer';
import { useIsPro } from './useEntitlement';
import { useLibraries } from './useLibraries';
import { useSelectedLibrary } from './useSelectedLibrary';
import { useSession } from './useSession';

/** The signed-in account's unsaved jobs and those saved since the app started, oldest first. */
export function useSaveJobs(): SaveJob[] {
  const { accountUuid } = useSession();
  const jobs = useStore(useAppContainer().saveQueue.jobStore, state => state.jobs);
  return useMemo(() => jobs.filter(job => job.accountUuid === accountUuid), [jobs, accountUuid]);
}

/** Null with Pro, which has no limit. */
export function useFreeSavesLeft(): number | null {
  const usedCount = useStore(useAppContainer().saveQueue.jobStore, state => state.freeSavesUsed);
  return useIsPro() ? null : FREE_SAVE_LIMIT - usedCount;
}

/** The owner can change this at any time, so the stored selection is only the fallback. */
export function useCanDownload(): boolean {
  const { server, library } = useSelectedLibrary();
  const libraries = useLibraries(server.id).data;
  return (libraries?.find(({ key }) => key === library.key) ?? library).canDownload;
}

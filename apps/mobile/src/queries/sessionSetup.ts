import type { ReadContext } from '@/data/db/localStore';
import { findRow } from '@/data/repositories/rows';
import { listSavedStarts, SAVED_START_TABLES } from '@/data/repositories/savedStarts';
import {
  describeSessionLinks,
  listLinkableTasks,
  type SessionLinks,
} from '@/data/repositories/sessionLinks';
import {
  resolveRepeatSetup,
  resolveSetup,
  type SetupSelection,
} from '@/data/repositories/sessionSetup';
import { TASK_SUMMARY_TABLES } from '@/data/repositories/taskSummaries';
import { useToday } from '@/state/TodayContext';

import { useLocalQuery } from './localStore';

/** Where the set-up on the Focus screen comes from. */
export interface SetupSource extends SetupSelection {
  savedStartId?: string;
  repeatsLastSession?: boolean;
}

export async function resolveSourceSetup(context: ReadContext, source: SetupSource) {
  if (source.repeatsLastSession) return resolveRepeatSetup(context);
  const savedStarts = source.savedStartId ? await listSavedStarts(context) : [];
  const savedStart = savedStarts.find(({ id }) => id === source.savedStartId);
  return savedStart?.setup ?? resolveSetup(context, source);
}

export function useSessionSetup(source: SetupSource) {
  return useLocalQuery({
    queryKey: ['sessionSetup', source],
    tables: [...SAVED_START_TABLES, 'focusSession'],
    read: (context) => resolveSourceSetup(context, source),
    keepsPreviousData: true,
  });
}

export function useSessionLinkDetails({ taskId, goalId }: SessionLinks) {
  return useLocalQuery({
    queryKey: ['sessionLinkDetails', taskId, goalId],
    tables: ['task', 'goal', 'project', 'lifeArea'],
    read: (context) => describeSessionLinks(context, { taskId, goalId }),
    keepsPreviousData: true,
  });
}

export function useLinkableTasks(searchTerm: string) {
  const { today } = useToday();
  return useLocalQuery({
    queryKey: ['linkableTasks', searchTerm, today],
    tables: TASK_SUMMARY_TABLES,
    read: (context) => listLinkableTasks(context, searchTerm, today),
    keepsPreviousData: true,
  });
}

export function useLinkedTask(taskId: string) {
  return useLocalQuery({
    queryKey: ['linkedTask', taskId],
    tables: ['task'],
    read: (context) => findRow(context, 'task', taskId),
  });
}

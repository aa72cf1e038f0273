import { createTask, planTasks, updateTask } from '@/data/repositories/tasks';
import { listMentionTargets } from '@/data/repositories/taskSuggestions';

import { useLocalMutation, useLocalQuery } from './localStore';

export function useMentionTargets() {
  return useLocalQuery({
    queryKey: ['mentionTargets'],
    tables: ['goal', 'project'],
    read: listMentionTargets,
  });
}

export function useCreateTask() {
  return useLocalMutation(createTask, { hasInlineError: true });
}

export function useUpdateTask() {
  return useLocalMutation(updateTask, { hasInlineError: true });
}

export function usePlanTasks() {
  return useLocalMutation(planTasks);
}

import { setTaskStatus } from '@/data/repositories/taskStatus';

import { useLocalMutation } from './localStore';

export function useSetTaskStatus() {
  return useLocalMutation(setTaskStatus);
}

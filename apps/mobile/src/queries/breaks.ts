import { BREAK_SETTING, endBreak, startBreak } from '@/data/repositories/breaks';

import { useLocalMutation } from './localStore';
import { useSetting } from './settings';

export function useBreak() {
  return useSetting(BREAK_SETTING);
}

export function useStartBreak(onSuccess: () => void) {
  return useLocalMutation(startBreak, { onSuccess });
}

export function useEndBreak() {
  return useLocalMutation(endBreak);
}

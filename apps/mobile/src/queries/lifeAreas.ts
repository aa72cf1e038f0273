import { listLifeAreas } from '@/data/repositories/lifeAreas';

import { useLocalQuery } from './localStore';

export function useLifeAreas() {
  return useLocalQuery({ queryKey: ['lifeAreas'], tables: ['lifeArea'], read: listLifeAreas });
}

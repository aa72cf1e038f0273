import { showUndoToast } from '@/components/overlays/toasts';
import {
  createLifeArea,
  listLifeAreas,
  setLifeAreaArchived,
  updateLifeArea,
} from '@/data/repositories/lifeAreas';
import { translate } from '@/i18n/translate';

import { useLocalMutation, useLocalQuery } from './localStore';
import { useReorderRows } from './rows';

export function useLifeAreas() {
  return useLocalQuery({ queryKey: ['lifeAreas'], tables: ['lifeArea'], read: listLifeAreas });
}

export function useCreateLifeArea() {
  return useLocalMutation(createLifeArea, { hasInlineError: true });
}

export function useUpdateLifeArea() {
  return useLocalMutation(updateLifeArea, { hasInlineError: true });
}

export function useReorderLifeAreas() {
  return useReorderRows('lifeArea');
}

export function useSetLifeAreaArchived() {
  const undoChange = useLocalMutation(setLifeAreaArchived);
  return useLocalMutation(setLifeAreaArchived, {
    onSuccess: ({ id, name, archived }) =>
      showUndoToast(
        translate(archived ? 'lifeAreas.archivedToast' : 'lifeAreas.restoredToast', { name }),
        () => undoChange.mutate({ id, archived: !archived }),
      ),
  });
}

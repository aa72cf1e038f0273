import {
  createSavedStart,
  listSavedStarts,
  SAVED_START_TABLES,
} from '@/data/repositories/savedStarts';
import { translate } from '@/i18n/translate';

import { useLocalMutation, useLocalQuery } from './localStore';
import { useDeleteRow, useReorderRows, useUpdateRow } from './rows';

export function useSavedStarts() {
  return useLocalQuery({
    queryKey: ['savedStarts'],
    tables: SAVED_START_TABLES,
    read: listSavedStarts,
  });
}

export function useCreateSavedStart() {
  return useLocalMutation(createSavedStart, { hasInlineError: true });
}

export function useUpdateSavedStart() {
  return useUpdateRow('savedStart');
}

export function useReorderSavedStarts() {
  return useReorderRows('savedStart');
}

export function useDeleteSavedStart() {
  return useDeleteRow('savedStart', translate('presets.savedStarts.deleted'));
}

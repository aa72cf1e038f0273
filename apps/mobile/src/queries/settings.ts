import { readSetting, writeSetting, type LocalSetting } from '@/data/repositories/settings';

import { useLocalMutation, useLocalQuery } from './localStore';

export function useSetting<Value>(setting: LocalSetting<Value>) {
  return useLocalQuery({
    queryKey: ['setting', setting.key],
    tables: ['setting'],
    read: (context) => readSetting(context, setting),
  });
}

export function useWriteSetting<Value>(setting: LocalSetting<Value>) {
  return useLocalMutation((transaction, value: Value) => writeSetting(transaction, setting, value));
}

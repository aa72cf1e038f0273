import { setItems } from 'expo-quick-actions';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { translate } from '@/i18n/translate';
import { createLinkUrl } from '@/platform/links';
import { useDependencies } from '@/state/AppContext';

const SHORTCUTS = [
  { name: 'startFocus', path: '/focus', icon: 'play' },
  { name: 'addTask', path: '/task/new', icon: 'add' },
  { name: 'newEntry', path: '/journal/new', icon: 'compose' },
] as const;

/**
 * Registers the menu of the app icon on iOS. plugins/withIconShortcuts.js opens each id as a link,
 * and declares Android's menu.
 */
export function useIconShortcuts(): void {
  const { reportError } = useDependencies();

  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const items = SHORTCUTS.map(({ name, path, icon }) => ({
      id: createLinkUrl(path),
      title: translate(`widgets.shortcuts.${name}`),
      icon,
    }));
    setItems(items).catch(reportError);
  }, [reportError]);
}

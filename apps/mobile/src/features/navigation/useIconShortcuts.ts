// The library reads `initial` as it loads. Only a route may import this module, because on Android
// the entry point also runs for a widget, before any activity has been launched.
import { addListener, initial, setItems } from 'expo-quick-actions';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { translate } from '@/i18n/translate';
import { createLinkUrl } from '@/platform/links';
import { useDependencies } from '@/state/AppContext';

import { queueLink } from './pendingLink';

/** plugins/withIconShortcuts.js generates the Android icons. */
const SHORTCUTS = [
  { name: 'startFocus', path: '/focus', icons: { ios: 'play', android: 'shortcut_focus' } },
  { name: 'addTask', path: '/task/new', icons: { ios: 'add', android: 'shortcut_task' } },
  {
    name: 'newEntry',
    path: '/journal/new',
    icons: { ios: 'compose', android: 'shortcut_journal' },
  },
] as const;

if (initial) queueLink(initial.id);

/** Registers the menu of the app icon. The id of each shortcut is the URL that it opens. */
export function useIconShortcuts(): void {
  const { reportError } = useDependencies();
  useEffect(() => {
    const items = SHORTCUTS.map(({ name, path, icons }) => ({
      id: createLinkUrl(path),
      title: translate(`widgets.shortcuts.${name}`),
      icon: Platform.select<string>(icons),
    }));
    setItems(items).catch(reportError);
    const subscription = addListener(({ id }) => queueLink(id));
    return () => subscription.remove();
  }, [reportError]);
}

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '../fileSharing';

const DIRECTORY_NAME = 'exports';

const SHARING_OPTIONS = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

/** A file outlives `share`, because on Android the receiving app may read it after the sheet closes. */
export const deviceFileSharing: FileSharing = {
  createFile(baseName, type) {
    const file = new File(Paths.cache, DIRECTORY_NAME, `${baseName}.${type}`);
    file.create({ intermediates: true, overwrite: true });
    return {
      appendText: (text) => file.write(new TextEncoder().encode(text), { append: true }),
      share: () => shareAsync(file.uri, SHARING_OPTIONS[type]),
    };
  },
  deleteFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};

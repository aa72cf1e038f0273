import type { FileSharing } from '@/platform/fileSharing';

const objectUrls: string[] = [];

/** Downloads the file where a phone would open its share sheet. */
export const browserFileSharing: FileSharing = {
  createFile(baseName, type) {
    const parts: string[] = [];
    return {
      appendText: (text) => parts.push(text),
      async share() {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob(parts));
        link.download = `${baseName}.${type}`;
        link.click();
        objectUrls.push(link.href);
      },
    };
  },
  deleteFiles() {
    for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl);
  },
};

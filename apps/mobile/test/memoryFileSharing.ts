/** Keeps files in memory. `sharedFiles` lists those that reached the share sheet. */
export function createMemoryFileSharing() {
  const sharedFiles = [];
  return {
    sharedFiles,
    createFile(baseName, type) {
      const chunks = [];
      return {
        appendText: (text) => chunks.push(text),
        async share() {
          sharedFiles.push({ name: `${baseName}.${type}`, text: chunks.join(''), chunks });
        },
      };
    },
    deleteFiles: () => sharedFiles.splice(0),
  };
}

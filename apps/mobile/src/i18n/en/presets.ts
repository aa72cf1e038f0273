export const presets = {
  builtInHint: 'Built-in presets can be edited and reset, but not deleted.',
} as const;

import { build } from 'esbuild';

import packageJson from './package.json';

await build({
  entryPoints: ['src/main.ts', 'src/migrate.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  // @longarc/core is TypeScript source, so it is the only dependency that is bundled.
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@longarc/core'),
});

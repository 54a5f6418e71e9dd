// Compiles the server and the contract into server/dist/main.js.
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

import { dependencies } from '../package.json';

await build({
  absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(dependencies).filter(
    (name) => !name.startsWith('@repfellow/')
  ),
});

import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  entryPoints: ['src/main.ts', 'src/transfer/tables/workbookWorker.js'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The contract is TypeScript source, so it goes into the bundle. Libraries stay where npm put them.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@pindocket/')),
});

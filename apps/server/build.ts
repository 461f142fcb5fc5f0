import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import swc from 'unplugin-swc';
import manifest from './package.json' with { type: 'json' };

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/ops.ts'],
  outdir: 'dist',
  bundle: true,
  sourcemap: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@overline/')),
  // esbuild alone drops the decorator metadata that Nest injects by.
  plugins: [swc.esbuild()],
});
await cp('src/database/migrations', 'dist/migrations', { recursive: true });

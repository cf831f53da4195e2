import { build } from 'esbuild';

// @gable/domain exports TypeScript source, so it is the one dependency that is bundled.
await build({
  entryPoints: [
    'src/main.ts',
    'src/setPlan.ts',
    'src/afterRestore.ts',
    'src/document-pages/pdfProcess.ts',
  ],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  packages: 'external',
  alias: { '@gable/domain': '../domain/src/index.ts' },
});

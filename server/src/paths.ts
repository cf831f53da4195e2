import { fileURLToPath } from 'node:url';

/** Exists in dist/ only. */
export const PDF_PROCESS_PATH = fileURLToPath(new URL('pdfProcess.js', import.meta.url));

// Relative to src/ in development and to dist/ in the build, which have the same depth.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

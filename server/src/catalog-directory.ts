/** This file stays directly in `src/`, so that the same relative URL holds in `dist/`. */
export const CATALOG_DIRECTORY = new URL('../../locale/', import.meta.url);

import { fileURLToPath } from 'node:url';

/** This module must stay at the top of src/, so that the path also resolves from dist/main.js. */
export const PUBLIC_DIRECTORY = fileURLToPath(new URL('../public', import.meta.url));

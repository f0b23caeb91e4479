import { createRequire } from 'node:module';
import path from 'node:path';

/** The directory of package.json, which is at a different depth from src/, dist/ and build/. */
export const SERVER_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('#manifest'),
);

import path from 'node:path';
import type {ResourcePaths} from '../backend/src/server';

export const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);

/** Where the server finds its files when it runs from the checkout. */
export const SOURCE_RESOURCE_PATHS: ResourcePaths = {
  migrationsDirectory: path.join(PROJECT_DIRECTORY, 'backend/drizzle'),
  fontsDirectory: path.join(PROJECT_DIRECTORY, 'src/assets/fonts'),
  workerFile: path.join(PROJECT_DIRECTORY, 'dev/worker.js'),
};

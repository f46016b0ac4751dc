import path from 'node:path';
import type {ResourcePaths} from './server';

/** The layout of the production build in `buildDirectory`. */
export function getBuildPaths(
  buildDirectory: string,
): ResourcePaths & {webDirectory: string} {
  return {
    migrationsDirectory: path.join(buildDirectory, 'migrations'),
    fontsDirectory: path.join(buildDirectory, 'fonts'),
    workerFile: path.join(buildDirectory, 'worker.js'),
    webDirectory: path.join(buildDirectory, 'web'),
  };
}

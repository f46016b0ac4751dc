import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {
  EMPTY_CLUB_ADMIN,
  SAMPLE_ADMIN,
  SAMPLE_PASSWORDS,
} from './sample/sampleLogins';

const FAKE_NAMES = readdirSync(path.join(import.meta.dirname, 'fakes')).map(
  fileName => path.parse(fileName).name,
);
const DEV_TRACES = [
  ...Object.values(SAMPLE_ADMIN),
  ...Object.values(EMPTY_CLUB_ADMIN),
  ...Object.values(SAMPLE_PASSWORDS),
  ...FAKE_NAMES,
  // esbuild starts each bundled module with a comment that holds its path.
  '\n// dev/',
  '\n// test/support/',
];

/** Returns a "file: text" entry for each test login, fake or development module in the files under `buildDirectory`. */
export function findDevTraces(buildDirectory: string): string[] {
  return readdirSync(buildDirectory, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .flatMap(({parentPath, name}) => {
      const filePath = path.join(parentPath, name);
      const content = readFileSync(filePath);
      return DEV_TRACES.filter(text => content.includes(text)).map(
        text => `${filePath}: ${text.trim()}`,
      );
    });
}

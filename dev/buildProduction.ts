import {build as bundle} from 'esbuild';
import {execFileSync} from 'node:child_process';
import {cp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, gzip} from 'node:zlib';
import {getBuildPaths} from '../backend/src/buildPaths';
import {PROJECT_DIRECTORY, SOURCE_RESOURCE_PATHS} from './sourcePaths';

/** These load native code or their own files at run time, so they are copied instead of bundled. */
const UNBUNDLED_PACKAGES = ['@node-rs/argon2', 'pdfmake', 'piscina'];

function runNpm(args: string[]): string {
  return execFileSync('npm', args, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    env: {...process.env, NODE_ENV: 'production'},
  });
}

async function bundleServer(outputDirectory: string): Promise<void> {
  await bundle({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: {
      server: 'backend/src/main.ts',
      operator: 'backend/src/operator/main.ts',
      worker: 'backend/src/workers/worker.ts',
    },
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: UNBUNDLED_PACKAGES,
    // Bundled CommonJS packages load Node's own modules with `require`.
    banner: {
      js: "const require = (await import('node:module')).createRequire(import.meta.url);",
    },
  });
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify({private: true, type: 'module'}),
  );
}

async function copyUnbundledPackages(outputDirectory: string): Promise<void> {
  const selector = UNBUNDLED_PACKAGES.map(
    name => `[name="${name}"], [name="${name}"] *`,
  ).join(', ');
  for (const {location} of JSON.parse(runNpm(['query', selector])) as {
    location: string;
  }[]) {
    await cp(
      path.join(PROJECT_DIRECTORY, location),
      path.join(outputDirectory, location),
      {recursive: true},
    );
  }
}

async function writeCompressedCopies(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, {level: 9}));
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
}

async function buildWeb(webDirectory: string): Promise<void> {
  runNpm(['run', 'build:web', '--', '--outDir', webDirectory]);
  const assetsDirectory = path.join(webDirectory, 'assets');
  const fileNames = await readdir(assetsDirectory);
  await Promise.all(
    fileNames.map(fileName =>
      writeCompressedCopies(path.join(assetsDirectory, fileName)),
    ),
  );
}

/** Builds the server, the operator's command and the browser app. `outputDirectory` then needs only Node to run. */
export async function buildProduction(
  outputDirectory: string,
  {shouldBuildWeb = true} = {},
): Promise<void> {
  const paths = getBuildPaths(outputDirectory);
  await rm(outputDirectory, {recursive: true, force: true});
  await bundleServer(outputDirectory);
  await copyUnbundledPackages(outputDirectory);
  await cp(
    SOURCE_RESOURCE_PATHS.migrationsDirectory,
    paths.migrationsDirectory,
    {recursive: true},
  );
  await cp(SOURCE_RESOURCE_PATHS.fontsDirectory, paths.fontsDirectory, {
    recursive: true,
  });
  if (shouldBuildWeb) {
    await buildWeb(paths.webDirectory);
  }
}

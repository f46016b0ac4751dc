// Builds the release JavaScript of both phone apps and compiles it to Hermes bytecode. Needs no SDK.
import {execFileSync} from 'node:child_process';
import {mkdirSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {findDevTraces} from './findDevTraces';

const HERMESC_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getHermescPath(): string {
  const binary = HERMESC_BINARIES[process.platform];
  if (!binary) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  return path.resolve('node_modules/hermes-compiler/hermesc', binary);
}

function buildBundle(platform: 'android' | 'ios'): void {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  const bytecodePath = path.join(outputDirectory, 'main.hbc');
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  // As in the Gradle and Xcode builds, hermesc takes the bundle unminified.
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    {stdio: 'inherit'},
  );
  const devTraces = findDevTraces(outputDirectory);
  if (devTraces.length > 0) {
    throw new Error(
      `The release bundle contains development code:\n${devTraces.join('\n')}`,
    );
  }
  execFileSync(
    getHermescPath(),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
  console.log(`${bytecodePath}: ${statSync(bytecodePath).size} bytes`);
}

buildBundle('android');
buildBundle('ios');

/** Base64 contents by path or content:// URI. */
export const files = new Map<string, string>();

export const CachesDirectoryPath = '/caches';

function findPaths(rootPath: string) {
  return [...files.keys()].filter(
    path => path === rootPath || path.startsWith(`${rootPath}/`),
  );
}

function assertExists(path: string) {
  if (findPaths(path).length === 0) {
    throw new Error(`ENOENT: ${path}`);
  }
}

export async function mkdir() {}

export async function exists(path: string) {
  return findPaths(path).length > 0;
}

export async function readFile(path: string) {
  assertExists(path);
  return files.get(path);
}

export async function writeFile(path: string, contents: string) {
  files.set(path, contents);
}

export async function unlink(rootPath: string) {
  assertExists(rootPath);
  findPaths(rootPath).forEach(path => files.delete(path));
}

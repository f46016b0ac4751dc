import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import {v4 as createUuid} from 'uuid';
import type {OutgoingFile} from 'platform/deviceAdapters';

// The cache directory is not backed up, and react-native-share's FileProvider exposes it.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

// On Android, `Share.open` can resolve before the receiving app has read the file.
const ANDROID_RETENTION_MS = 5 * 60_000;

async function deleteDirectory(directory: string): Promise<void> {
  if (await exists(directory)) {
    await unlink(directory);
  }
}

export function deleteSharedFiles(): Promise<void> {
  return deleteDirectory(SHARE_DIRECTORY);
}

/** Shares a temporary file and then deletes it, because exports hold gymnasts' names. */
export async function shareFile({
  name,
  mimeType,
  bytes,
}: OutgoingFile): Promise<void> {
  const directory = `${SHARE_DIRECTORY}/${createUuid()}`;
  const fileName = name.replaceAll('/', '-');
  await mkdir(directory);
  try {
    await writeFile(`${directory}/${fileName}`, fromByteArray(bytes), 'base64');
    await Share.open({
      url: `file://${encodeURI(directory)}/${encodeURIComponent(fileName)}`,
      type: mimeType,
      failOnCancel: false,
    });
  } finally {
    if (Platform.OS === 'android') {
      setTimeout(() => deleteDirectory(directory), ANDROID_RETENTION_MS);
    } else {
      await deleteDirectory(directory);
    }
  }
}

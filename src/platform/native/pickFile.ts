import {readFile, unlink} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import {once} from 'es-toolkit';
import {Platform} from 'react-native';
import type {PickedFile} from 'platform/deviceAdapters';

const DEFAULT_FILE_NAME = 'start-list';

async function readPickedFile(uri: string): Promise<string> {
  if (Platform.OS === 'android') {
    // A content:// URI refers to the user's own file. The read permission covers only the exact URI.
    return readFile(uri, 'base64');
  }
  // iOS returns a percent-encoded URL of a temporary copy, and react-native-fs expects a path.
  const path = decodeURIComponent(uri.replace('file://', ''));
  try {
    return await readFile(path, 'base64');
  } finally {
    await unlink(path);
  }
}

export async function pickFile(): Promise<PickedFile | null> {
  try {
    const [{uri, name, size}] = await pick({
      mode: 'import',
      // Android providers report CSV under many MIME types, so a filter would disable valid files.
      type:
        Platform.OS === 'android'
          ? types.allFiles
          : [types.csv, types.plainText, types.xlsx].flat(),
    });
    return {
      name: name ?? DEFAULT_FILE_NAME,
      sizeBytes: size,
      readBase64: once(() => readPickedFile(uri)),
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

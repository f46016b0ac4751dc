import type {StartListSheets, StartListSource} from '@chalkmark/contract';
import {readStartListFile, readStartListText} from './readStartListFile';
import {StartListFileError} from './StartListFileError';

type ReadResult =
  | {sheets: StartListSheets}
  | {rejection: Pick<StartListFileError, 'code' | 'message' | 'rowNumber'>};

export async function readStartListSource(
  source: StartListSource,
): Promise<ReadResult> {
  try {
    const sheets = await ('text' in source
      ? readStartListText(source.text)
      : readStartListFile(Buffer.from(source.fileBase64, 'base64')));
    return {sheets};
  } catch (error) {
    if (error instanceof StartListFileError) {
      const {code, message, rowNumber} = error;
      return {rejection: {code, message, rowNumber}};
    }
    throw error;
  }
}

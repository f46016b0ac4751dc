import type {StartListSheets, StartListSource} from '@chalkmark/contract';
import {ApiError} from '../http/ApiError';
import {readStartListFile, readStartListText} from './readStartListFile';
import {StartListFileError} from './StartListFileError';

export async function readStartListSource(
  source: StartListSource,
): Promise<StartListSheets> {
  try {
    return await ('text' in source
      ? readStartListText(source.text)
      : readStartListFile(Buffer.from(source.fileBase64, 'base64')));
  } catch (error) {
    if (error instanceof StartListFileError) {
      const {code, message, rowNumber} = error;
      throw new ApiError(
        code,
        message,
        rowNumber ? {details: {rowNumber}} : {},
      );
    }
    throw error;
  }
}

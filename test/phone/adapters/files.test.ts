import {fileURLToPath} from 'node:url';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import {createDeviceAdapters} from 'platform/native';
import {pickFile} from 'platform/native/pickFile';
import {shareFile} from 'platform/native/shareFile';
import {pick} from '../fakes/documentPicker';
import {files} from '../fakes/fileSystem';

const BYTES = Uint8Array.of(0xef, 0xbb, 0xbf, 0x00, 0xff);
const BASE64 = Buffer.from(BYTES).toString('base64');
const RESULTS_FILE = {name: 'results.csv', mimeType: 'text/csv', bytes: BYTES};

beforeEach(() => {
  jest.useFakeTimers();
  files.clear();
  Platform.OS = 'ios';
});

describe('picking a start list', () => {
  function pickIosCopy() {
    files.set('/tmp/Inbox/žákyně A.csv', BASE64);
    pick.mockResolvedValueOnce([
      {
        uri: encodeURI('file:///tmp/Inbox/žákyně A.csv'),
        name: 'žákyně A.csv',
        size: 5,
      },
    ]);
    return pickFile();
  }

  test('a cancelled picker is not an error', async () => {
    expect(await pickFile()).toBeNull();
  });

  test('a failed picker rejects', async () => {
    pick.mockRejectedValueOnce(
      Object.assign(new Error('No activity'), {code: 'NULL_PRESENTER'}),
    );

    await expect(pickFile()).rejects.toThrow('No activity');
  });

  test('iOS reads a file whose name has spaces and diacritics', async () => {
    const file = await pickIosCopy();

    expect(await file.readBase64()).toBe(BASE64);
  });

  test('iOS deletes its copy of the start list after reading it', async () => {
    const file = await pickIosCopy();
    await file.readBase64();

    expect(files.size).toBe(0);
  });

  test('a start list can be read again to retry an upload', async () => {
    const file = await pickIosCopy();
    await file.readBase64();

    expect(await file.readBase64()).toBe(BASE64);
  });

  test('Android reads the exact content URI and keeps the original', async () => {
    Platform.OS = 'android';
    const uri =
      'content://com.android.externalstorage.documents/document/primary%3ADownload%2Flist.csv';
    files.set(uri, BASE64);
    pick.mockResolvedValueOnce([{uri, name: null, size: null}]);

    const file = await pickFile();

    expect(await file.readBase64()).toBe(BASE64);
    expect(files.has(uri)).toBe(true);
  });
});

describe('sharing results', () => {
  test('the share sheet receives the exact bytes under any competition name', async () => {
    let sharedFile;
    jest.mocked(Share.open).mockImplementationOnce(async ({url}) => {
      const path = fileURLToPath(url);
      sharedFile = {name: path.split('/').at(-1), contents: files.get(path)};
    });

    await shareFile({...RESULTS_FILE, name: 'Pohár #1 2026/27 100%?.csv'});

    expect(sharedFile).toEqual({
      name: 'Pohár #1 2026-27 100%?.csv',
      contents: BASE64,
    });
  });

  test('a cancelled share sheet is not an error', async () => {
    await shareFile(RESULTS_FILE);

    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({failOnCancel: false}),
    );
  });

  test('iOS deletes the file when the share sheet closes', async () => {
    await shareFile(RESULTS_FILE);

    expect(files.size).toBe(0);
  });

  test('a failed share leaves no file', async () => {
    jest.mocked(Share.open).mockRejectedValueOnce(new Error('activityError'));

    await expect(shareFile(RESULTS_FILE)).rejects.toThrow('activityError');
    expect(files.size).toBe(0);
  });

  test('Android deletes the file only after the receiving app had time to read it', async () => {
    Platform.OS = 'android';

    await shareFile(RESULTS_FILE);
    expect(files.size).toBe(1);

    await jest.runAllTimersAsync();
    expect(files.size).toBe(0);
  });

  test('the next start deletes a file that a killed app left', async () => {
    Platform.OS = 'android';
    await shareFile(RESULTS_FILE);
    jest.clearAllTimers();

    createDeviceAdapters();
    await jest.runAllTimersAsync();

    expect(files.size).toBe(0);
  });
});

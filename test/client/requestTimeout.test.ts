import axios from 'axios';
import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {sendHttpRequest} from 'repositories/sendHttpRequest';

const TIMEOUT_MS = 15_000;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Starts a GET that never finishes, and returns the config that its adapter received. */
async function startDownload(signal?) {
  const adapter = vi.fn(() => new Promise(() => {}));
  void sendHttpRequest(axios.create({adapter}), {
    method: 'GET',
    url: '/scores',
    timeout: TIMEOUT_MS,
    signal,
  });
  await vi.advanceTimersByTimeAsync(0);
  return adapter.mock.calls[0][0];
}

test('a download that keeps receiving data does not time out', async () => {
  const {onDownloadProgress, signal} = await startDownload();
  vi.advanceTimersByTime(TIMEOUT_MS - 1);
  onDownloadProgress({loaded: 1000});
  vi.advanceTimersByTime(TIMEOUT_MS - 1);
  expect(signal.aborted).toBe(false);
});

test('a download that receives no data times out', async () => {
  const {signal} = await startDownload();
  vi.advanceTimersByTime(TIMEOUT_MS);
  expect(signal.aborted).toBe(true);
});

test("the caller's signal aborts a download", async () => {
  const controller = new AbortController();
  const {signal} = await startDownload(controller.signal);
  controller.abort();
  expect(signal.aborted).toBe(true);
});
